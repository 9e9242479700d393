import { readJsonFile, runCommand } from './historyFile';
import { seed } from './replay';

runCommand((file) => seed(readJsonFile(file)));
