import { createInterface } from 'node:readline';

import { answerQuestion } from './answerQuestion';
import { loadHelpLanguages } from './help';

void loadHelpLanguages().then(() => {
  createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.trim() !== '') console.log(JSON.stringify(answerQuestion(line)));
  });
});
