import { writeServiceWorker } from './writeServiceWorker';

void writeServiceWorker('dist').then(() => console.log('Wrote dist/sw.js'));
