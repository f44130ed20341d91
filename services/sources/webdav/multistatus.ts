import { XMLParser } from 'fast-xml-parser';

import type { HttpResponse } from '@/platform/http';
import { TimeSlice } from '@/services/common/timeSlice';

/** Parsing is synchronous, so a large listing is parsed in chunks of about this many characters. */
const CHUNK_LENGTH = 48_000;

const OPENING_TAG_PATTERN = /<(?:[\w.-]+:)?multistatus(?:\s[^>]*)?>/;
const CLOSING_TAG_PATTERN = /<\/(?:[\w.-]+:)?multistatus\s*>\s*$/;
const RESPONSE_END_PATTERN = /<\/(?:[\w.-]+:)?response\s*>/g;

export const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><d:propfind xmlns:d="DAV:"><d:prop>' +
  '<d:resourcetype/><d:getetag/><d:getlastmodified/><d:getcontentlength/>' +
  '</d:prop></d:propfind>';

export const XML_CONTENT_TYPE = 'application/xml; charset=utf-8';

/** One `response` element. A property that the server did not report is null. */
export interface DavResource {
  href: string;
  /** The status of the resource as a whole. 200 when only its properties have one. */
  status: number;
  isCollection: boolean;
  etag: string | null;
  sizeBytes: number | null;
  modifiedAt: number | null;
}

type XmlElement = Record<string, unknown>;

const parser = new XMLParser({
  removeNSPrefix: true,
  // Otherwise an ETag such as `1e3` becomes a number.
  parseTagValue: false,
  // Decodes numeric character references, such as `&#34;`.
  htmlEntities: true,
  // Otherwise the parser formats the path of every element for callbacks that are not used.
  jPath: false,
});

/** Returns null unless `body` is a complete multistatus: a truncated one would hide files. */
export async function parseMultistatus(body: Uint8Array): Promise<DavResource[] | null> {
  const xml = new TextDecoder().decode(body);
  const openingTag = OPENING_TAG_PATTERN.exec(xml);
  const closingTag = CLOSING_TAG_PATTERN.exec(xml);
  if (!openingTag || !closingTag) return null;

  const content = xml.slice(openingTag.index + openingTag[0].length, closingTag.index);
  const resources: DavResource[] = [];
  const timeSlice = new TimeSlice();
  for (const chunk of splitAtResponses(content)) {
    await timeSlice.yieldIfExpired();
    const responses = parseResponses(chunk);
    if (!responses) return null;
    resources.push(...responses.map(toResource));
  }
  return resources;
}

/** A 207 in reply to MOVE or DELETE lists the members that failed. */
export async function getOperationStatus({ status, body }: HttpResponse): Promise<number> {
  if (status !== 207) return status;
  const resources = await parseMultistatus(body);
  return resources?.find((resource) => resource.status >= 300)?.status ?? 500;
}

function splitAtResponses(content: string): string[] {
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < content.length;) {
    RESPONSE_END_PATTERN.lastIndex = startIndex + CHUNK_LENGTH;
    const match = RESPONSE_END_PATTERN.exec(content);
    const endIndex = match ? match.index + match[0].length : content.length;
    chunks.push(content.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function parseResponses(xml: string): XmlElement[] | null {
  try {
    return getElements(parser.parse(xml) as XmlElement, 'response');
  } catch {
    return null;
  }
}

function toResource(response: XmlElement): DavResource {
  const foundProperties = getElements(response, 'propstat')
    .filter((propstat) => getStatus(propstat) < 300)
    .flatMap((propstat) => getElements(propstat, 'prop'));
  const properties: XmlElement = Object.assign({}, ...foundProperties);
  const sizeBytes = Number.parseInt(getText(properties, 'getcontentlength'), 10);
  const modifiedAt = Date.parse(getText(properties, 'getlastmodified'));
  const href = getText(response, 'href');
  return {
    href,
    status: getStatus(response),
    isCollection:
      'resourcetype' in properties
        ? getElements(properties, 'resourcetype').some((type) => 'collection' in type)
        : href.endsWith('/'),
    etag: getText(properties, 'getetag') || null,
    sizeBytes: Number.isNaN(sizeBytes) ? null : sizeBytes,
    modifiedAt: Number.isNaN(modifiedAt) ? null : modifiedAt,
  };
}

/** The parser gives a single child as a value, and repeated children as an array. */
function getChildren(parent: XmlElement, name: string): unknown[] {
  const value = parent[name];
  return Array.isArray(value) ? value : [value];
}

function getElements(parent: XmlElement, name: string): XmlElement[] {
  return getChildren(parent, name).filter(
    (child): child is XmlElement => typeof child === 'object' && child !== null,
  );
}

function getText(parent: XmlElement, name: string): string {
  return getChildren(parent, name).find((child) => typeof child === 'string') ?? '';
}

function getStatus(element: XmlElement): number {
  return Number(/ (\d{3})\b/.exec(getText(element, 'status'))?.[1] ?? 200);
}
