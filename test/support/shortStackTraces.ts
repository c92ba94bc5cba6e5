// React's development build captures a stack trace for every element, and Jest raises their length to 100 frames.
Error.stackTraceLimit = 10;
