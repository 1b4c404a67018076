import openApi from '../server/openapi.json';
import {
  PROFILE_MAX_LENGTHS,
  PROJECT_MAX_LENGTHS,
  REVIEW_TEXT_MAX_LENGTH,
} from './textLimits';

function getServerLimits(schemaName) {
  const limits = Object.entries(
    openApi.components.schemas[schemaName].properties,
  ).map(([name, property]) => [
    name,
    (property.anyOf?.[0] ?? property).maxLength,
  ]);
  return Object.fromEntries(limits.filter(([, maxLength]) => maxLength));
}

test.each([
  ['ProfileInput', PROFILE_MAX_LENGTHS],
  ['ProjectInput', PROJECT_MAX_LENGTHS],
  ['NoteInput', {text: REVIEW_TEXT_MAX_LENGTH}],
  ['InvalidationInput', {reason: REVIEW_TEXT_MAX_LENGTH}],
])('checks %s against the same limits as the server', (schemaName, limits) => {
  expect(getServerLimits(schemaName)).toEqual(limits);
});
