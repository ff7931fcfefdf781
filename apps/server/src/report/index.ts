import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { formatAddress, pictureIds, reportNumber, type ReportContent } from '@termite/domain';
import PDFDocument from 'pdfkit';
import { drawAll } from './layout/strip';
import { layOutPages } from './pages';
import { REPORT_TITLE, type Report } from './parts/report';
import { Sheet } from './pdf/sheet';
import { renditionsFor } from './pictures/renditions';
import { readSources } from './pictures/source';
import { onOneLine } from './text/clean';
import { PAGE } from './theme';

export interface ReportJob {
  inspectionId: string;
  content: ReportContent;
  /** Where an uploaded picture is. The file is only read. */
  picturePath: (id: string) => string;
  outputPath: string;
}

/** Mail adds a third, so these pass through mailboxes that take 10 MB and 20 MB. */
export const MAILBOX = { aim: 7_000_000, most: 14_000_000 } as const;

/** Upper bounds for what is written after the pages: each picture's dictionary, and the file's index. */
const CLOSING_BYTES = { picture: 220, page: 60, rest: 10_000 };

function openDocument({ number, appointment, letterhead, submittedAt }: Report): PDFKit.PDFDocument {
  return new PDFDocument({
    size: [PAGE.width, PAGE.height],
    autoFirstPage: false,
    // No default font: the report uses only those it embeds.
    font: '',
    lang: 'en-US',
    displayTitle: true,
    info: {
      Title: onOneLine(`${REPORT_TITLE} ${number}: ${formatAddress(appointment)}`),
      Author: onOneLine(letterhead.companyName),
      CreationDate: new Date(submittedAt),
    },
  });
}

/** Writes the PDF of a submitted inspection. */
export async function renderReport(job: ReportJob): Promise<{ bytes: number; pages: number }> {
  const { inspectionId, content, picturePath, outputPath } = job;
  const { submittedAt } = content;
  if (submittedAt === null) throw new Error('Only a submitted inspection has a report');
  const sourceOf = await readSources(content, picturePath);
  const report = { ...content, submittedAt, sourceOf, number: reportNumber(inspectionId) };

  const pages = layOutPages(report);
  const doc = openDocument(report);
  const sheet = new Sheet(doc);
  for (const page of pages) {
    doc.addPage();
    drawAll(page, sheet, PAGE.side, PAGE.top);
  }
  doc.end();

  // Nothing has been read from the document yet, so its length is the real size of the pages and fonts.
  const { picture, page, rest } = CLOSING_BYTES;
  const taken = doc.readableLength + picture * pictureIds(content).length + page * pages.length + rest;
  const budget = { aim: MAILBOX.aim - taken, most: MAILBOX.most - taken };
  sheet.supplyPictures(await renditionsFor(content, sourceOf, budget));

  const bytes = doc.readableLength;
  if (bytes > MAILBOX.most)
    throw new Error('The text and drawings alone make this report too large to e-mail');
  await pipeline(doc, createWriteStream(outputPath, { highWaterMark: MAILBOX.most }));
  return { bytes, pages: pages.length };
}
