import { readHistory, readJsonFile, runCommand } from './historyFile';
import { reviewHistory } from './reviewHistory';

runCommand((file) => {
  const histories = readJsonFile(file);
  if (!Array.isArray(histories)) throw new Error(`${file} must hold a list of histories`);
  return histories.map((history) => reviewHistory(readHistory(history)));
});
