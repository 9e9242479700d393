import { readJsonFile, runCommand } from './historyFile';
import { seed } from './seeding';

runCommand((file) => seed(readJsonFile(file)));
