// Each language: its own name for itself, and its strings and content, which load only when it is
// in use. The first is for a phone that asks for none of them. app.config.js reads this in Node.
// prettier-ignore
module.exports = {
  en: { name: 'English', load: () => [require('./english'), require('../content/english.json')] },
  es: { name: 'Español', load: () => [require('./spanish'), require('../content/spanish.json')] },
};
