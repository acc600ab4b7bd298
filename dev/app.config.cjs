const { expo } = require('../app.json');

// This folder is an Expo root of its own, so the assets lie one level up.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'));
