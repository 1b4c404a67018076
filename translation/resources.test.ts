import {resources} from '.';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Maps each key to the sorted placeholders of its text, including their formats. */
function getPlaceholders(language) {
  return Object.fromEntries(
    flattenTexts(resources[language].translation).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );
}

/** Returns the English placeholders, with one key per CLDR plural category of `language`. */
function getExpectedPlaceholders(language) {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  return Object.fromEntries(
    Object.entries(getPlaceholders('en')).flatMap(([key, placeholders]) =>
      pluralCategories.map(category => [
        key.replace(PLURAL_SUFFIX, `_${category}`),
        placeholders,
      ]),
    ),
  );
}

test.each(Object.keys(resources))(
  '%s has the English keys and placeholders in each of its plural categories',
  language => {
    expect(getPlaceholders(language)).toEqual(
      getExpectedPlaceholders(language),
    );
  },
);
