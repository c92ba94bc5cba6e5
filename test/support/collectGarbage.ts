import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// Frees the previous test file's copy of the app. V8 would let a worker grow to 1.5 GB first, and such a worker takes
// longer to exit than the 500 ms that Jest allows.
setFlagsFromString('--expose-gc');
runInNewContext('gc()');
