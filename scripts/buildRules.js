const { readdirSync, readFileSync, writeFileSync } = require('node:fs');

/** Writes firestore.rules from the fragments in rules/. */
module.exports = function buildRules() {
  const fragments = readdirSync('rules')
    .map(name => readFileSync(`rules/${name}`, 'utf8').trim())
    .filter(Boolean);
  const body = fragments.join('\n\n').replace(/^(?=.)/gm, '    ');
  writeFileSync(
    'firestore.rules',
    `rules_version = '2';\n\n// Everything that is not allowed here is denied. docs/data-model.md explains each collection.\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${body}\n  }\n}\n`,
  );
};
