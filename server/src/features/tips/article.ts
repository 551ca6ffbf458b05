import type { Language } from '../../localization.js';
import type { TipBlock } from './schemas.js';

// With MAXIMUM_TIP_COUNT, these bounds keep the whole list inside the app's offline cache.
const MAXIMUM_LENGTHS = { title: 80, summary: 200, body: 4000 };
const MAXIMUM_BLOCK_COUNT = 50;

const CHARACTERS_PER_MINUTE = { en: 1000, ko: 500 };
const BLOCK_MARKERS = [
  ['## ', 'heading'],
  ['- ', 'bullet'],
  ['> ', 'callout'],
] as const;

export interface Article {
  title: string;
  summary: string;
  body: string;
}

function splitLines(text: string): string[] {
  return text
    .split(/\r?\n/)
    .map(line => line.trim())
    .filter(Boolean);
}

function parseBlock(line: string): TipBlock {
  for (const [marker, type] of BLOCK_MARKERS) {
    if (line.startsWith(marker)) {
      return { type, text: line.slice(marker.length) };
    }
  }
  const [, stepNumber, text] = /^(\d{1,2})\. (.+)$/.exec(line) ?? [];
  return text
    ? { type: 'step', text, stepNumber: Number(stepNumber) }
    : { type: 'paragraph', text: line };
}

/** Each non-blank line of `body` is one block. */
export function parseBlocks(body: string): TipBlock[] {
  return splitLines(body).map(parseBlock);
}

export function getReadingMinutes(body: string, language: Language): number {
  return Math.ceil(body.length / CHARACTERS_PER_MINUTE[language]);
}

/** Splits an operator's file into a "# Title" line, a summary line and the body. Errors name `fileName`. */
export function parseArticle(bytes: Buffer, fileName: string): Article {
  const createError = (cause: string) => new Error(`${fileName}: ${cause}`);
  const text = bytes.toString('utf8').normalize('NFC');
  if (/[\uFFFD\0]/.test(text)) {
    throw createError('expected UTF-8 text');
  }
  const [titleLine = '', summary = '', ...bodyLines] = splitLines(text);
  if (!titleLine.startsWith('# ')) {
    throw createError('expected "# Title" as the first line');
  }
  if (parseBlock(summary).type !== 'paragraph' || bodyLines.length === 0) {
    throw createError('expected a summary line and a body after the title');
  }
  if (bodyLines.length > MAXIMUM_BLOCK_COUNT) {
    throw createError(
      `body has ${bodyLines.length} lines; the maximum is ${MAXIMUM_BLOCK_COUNT}`,
    );
  }
  const unsupportedLine = bodyLines.find(line =>
    /^(# |###|\* |\|)|\*\*|\]\(/.test(line),
  );
  if (unsupportedLine) {
    throw createError(`unsupported Markdown in "${unsupportedLine}"`);
  }
  const article = {
    title: titleLine.slice(2).trim(),
    summary,
    body: bodyLines.join('\n'),
  };
  for (const part of ['title', 'summary', 'body'] as const) {
    if (article[part].length > MAXIMUM_LENGTHS[part]) {
      throw createError(
        `${part} has ${article[part].length} characters; the maximum is ${MAXIMUM_LENGTHS[part]}`,
      );
    }
  }
  return article;
}
