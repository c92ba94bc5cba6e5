const appConfig = require('../app.json');

// Expo resolves asset paths against this directory.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/'));
