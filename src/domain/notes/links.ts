import {
  findPhoneNumbersInText,
  isSupportedCountry,
} from 'libphonenumber-js/max';
import { find as findUrls } from 'linkifyjs';

const MAX_LINK_COUNT = 50;
const URL_HINT_PATTERN = /\.[a-z]{2}|:\/\//i;
const OPENABLE_URL_PATTERN = /^(?:https?|mailto):/i;
const PHONE_HINT_PATTERN = /\d(?:[ ().-]{0,2}\d){6}/;
const STREET_ADDRESS_PATTERN =
  /\b\d{1,5}[A-Za-z]?,? (?:[A-Z][A-Za-zÀ-ž'’-]+ ){1,3}(?:[Ss]treet|St|[Rr]oad|Rd|[Aa]venue|Ave|Lane|Drive|Boulevard|Blvd|Way|Place|Square|Close|Court|Terrace|Crescent)\b(?:, [A-Z][a-zà-ž]+(?: [A-Z\d][A-Za-z\d]+){0,3})?/g;

export interface NoteLink {
  kind: 'web' | 'email' | 'phone' | 'address';
  text: string;
  url: string;
}

type LinkMatch = NoteLink & { index: number };

/** Returns the distinct links of `text` in their order. `region` is the country of numbers without a prefix. */
export function findLinks(text: string, region: string): NoteLink[] {
  const linksByUrl = new Map<string, NoteLink>();
  for (const line of text.split('\n')) {
    for (const { kind, text, url } of matchLinks(line, region)) {
      linksByUrl.set(url, linksByUrl.get(url) ?? { kind, text, url });
      if (linksByUrl.size === MAX_LINK_COUNT) {
        return [...linksByUrl.values()];
      }
    }
  }
  return [...linksByUrl.values()];
}

function matchLinks(line: string, region: string): LinkMatch[] {
  const urls = matchUrls(line);
  const isOutsideUrls = ({ index }: LinkMatch) =>
    urls.every(
      url => index < url.index || index >= url.index + url.text.length,
    );
  return [
    ...urls,
    ...matchPhoneNumbers(line, region).filter(isOutsideUrls),
    ...matchStreetAddresses(line),
  ].sort((first, second) => first.index - second.index);
}

export function matchUrls(line: string): LinkMatch[] {
  if (!URL_HINT_PATTERN.test(line)) {
    return [];
  }
  return findUrls(line, { defaultProtocol: 'https' })
    .filter(({ href }) => OPENABLE_URL_PATTERN.test(href))
    .map(({ type, value, href, start }) => ({
      kind: type === 'email' ? 'email' : 'web',
      text: value,
      url: href,
      index: start,
    }));
}

function matchPhoneNumbers(line: string, region: string): LinkMatch[] {
  if (!PHONE_HINT_PATTERN.test(line)) {
    return [];
  }
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  return findPhoneNumbersInText(line, { defaultCountry }).map(
    ({ number, startsAt, endsAt }) => ({
      kind: 'phone',
      text: line.slice(startsAt, endsAt),
      url: number.getURI(),
      index: startsAt,
    }),
  );
}

function matchStreetAddresses(line: string): LinkMatch[] {
  return [...line.matchAll(STREET_ADDRESS_PATTERN)].map(match => ({
    kind: 'address',
    text: match[0],
    url: `geo:0,0?q=${encodeURIComponent(match[0])}`,
    index: match.index,
  }));
}
