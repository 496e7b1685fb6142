import { XMLParser, XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import plist, { type PlistObject } from 'plist';

export const read = (file: string) => readFileSync(file, 'utf8');

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map(name => path.join(folder, name))
    .filter(file => statSync(file).isFile());

export const assertExists = (file: string) =>
  assert(existsSync(file), `${file} is named but doesn't exist`);

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);

export function readXml(file: string) {
  const text = read(file);
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) {
    assert.fail(`${file}:${verdict.err.line} ${verdict.err.msg}`);
  }
  return text;
}

export const readPlist = (file: string) =>
  plist.parse(readXml(file)) as PlistObject;

export const parseXml = (file: string) =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
    readXml(file),
  );
