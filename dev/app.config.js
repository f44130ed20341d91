const { expo } = require('../app.json');

const { name, slug, version, userInterfaceStyle } = expo;
module.exports = { name, slug, version, userInterfaceStyle, platforms: ['web'] };
