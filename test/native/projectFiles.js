import {DOMParser} from '@xmldom/xmldom';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

/** `path` is relative to the repository root. */
export const readBytes = path => readFileSync(join(__dirname, '../..', path));

export const readText = path => readBytes(path).toString('utf8');

export const parseXml = path => new DOMParser().parseFromString(readText(path), 'text/xml');

/** Returns the attributes of each descendant `tagName` of `node`, keyed without their prefix. */
export const listAttributes = (node, tagName) =>
  Array.from(node.getElementsByTagName(tagName), element =>
    Object.fromEntries(Array.from(element.attributes, ({localName, value}) => [localName, value])),
  );
