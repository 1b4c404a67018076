import type {Component} from './api';
import type {CountedOutcome} from './weld';
import {matchesCode} from './weldList';

const splitWords = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    // Names give the diameter as "d110"; people also type "Ø110" and "110 mm".
    .replace(/[ø⌀]\s*(?=\d)/g, 'd')
    .replace(/(\d)\s*mm\b/g, '$1')
    .split(/\s+/)
    .filter(Boolean);

/** `part` may also be the plural of `word`: "couplers", "Muffen". */
const matchesWord = (word: string, part: string) =>
  word.includes(part.replace(/(\D{3})[ns]$/, '$1'));

/**
 * Matches a part of the barcode, or else each word of `search` in the
 * manufacturer and in `name`, which is in the user's language: "muffe 110".
 */
export function matchesComponent(
  component: Component,
  name: string,
  search: string,
): boolean {
  const words = splitWords(`${name} ${component.manufacturerCode ?? ''}`);
  return (
    matchesCode(component.barcode, search) ||
    splitWords(search).every(part =>
      words.some(word => matchesWord(word, part)),
    )
  );
}

/** True for any such weld, so that a later good weld never hides a failed one. */
export function hasOutcome(
  component: Component,
  outcome: CountedOutcome | 'all',
): boolean {
  return outcome === 'all' || component[`${outcome}Count`] > 0;
}

// `localeCompare` calls into the platform for each pair on Hermes.
const compareCodes = (first: string, second: string) =>
  Number(first > second) - Number(first < second);

/** Components with a failure come first, and then by type and diameter. */
export function compareComponents(first: Component, second: Component): number {
  return (
    Math.sign(second.failedCount) - Math.sign(first.failedCount) ||
    compareCodes(first.componentType, second.componentType) ||
    (second.diameterMm ?? 0) - (first.diameterMm ?? 0)
  );
}
