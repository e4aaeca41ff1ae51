// Runs in a worker thread, because shaping text and embedding fonts would hold up requests.
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PdfDocument from 'pdfkit';
import { ACCOUNT_LABELS } from '../../domain/accounts.js';
import { listAddressLines } from '../../domain/address.js';
import { FDIC_SHORT_FORM } from '../../domain/disclosures.js';
import { formatCents } from '../../domain/formatNumber.js';
import { formatDate, formatMonth } from '../../domain/formatTime.js';
import { POSTING_NOTE, listStatementChanges } from '../../domain/statements.js';

const getFontPath = (name) =>
  fileURLToPath(new URL(`../../assets/fonts/${name}.ttf`, import.meta.url));

// The scripts that Inter has glyphs for.
const PRINTABLE_TEXT_PATTERN = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\x20-\x7e‘’]+$/u;
const MARGIN = 54;
const ROW_PADDING = 5;
const BODY_FONT_SIZE = 9;
const NOTES_HEIGHT = 80;
// Each set of widths adds up to a Letter page less its margins.
const SUMMARY_COLUMNS = [{ width: 354 }, { width: 150, align: 'right' }];
const ENTRY_COLUMNS = [
  { width: 72 },
  { width: 232 },
  { width: 100, align: 'right' },
  { width: 100, align: 'right' },
];

function measureRowHeight(document, columns, cells) {
  const cellHeights = cells.map((cell, index) => document.heightOfString(cell, columns[index]));
  return Math.max(...cellHeights) + 2 * ROW_PADDING;
}

function drawRow(document, columns, cells, font = 'regular') {
  document.font(font).fontSize(BODY_FONT_SIZE);
  const top = document.y;
  const bottom = top + measureRowHeight(document, columns, cells);
  let left = MARGIN;
  for (const [index, column] of columns.entries()) {
    document.text(cells[index], left, top + ROW_PADDING, column);
    left += column.width;
  }
  document.moveTo(MARGIN, bottom).lineTo(left, bottom).lineWidth(0.5).strokeOpacity(0.15).stroke();
  document.x = MARGIN;
  document.y = bottom;
}

function drawHeading(document, text, fontSize = 12) {
  document.moveDown(1.5).font('bold').fontSize(fontSize).text(text);
  document.font('regular').fontSize(BODY_FONT_SIZE).moveDown(0.4);
}

/** A line that Inter cannot draw is left out. The email and account id still identify the holder. */
function drawHolder(document, { legalName, address, email }, { accountId, accountType }) {
  const holderLines = [legalName, ...listAddressLines(address)].map((line) => line.normalize());
  for (const line of holderLines) {
    if (PRINTABLE_TEXT_PATTERN.test(line)) document.text(line);
  }
  document.text(email).text(`${ACCOUNT_LABELS[accountType]} account ${accountId}`);
}

function drawSummary(document, statement) {
  const drawTotal = (label, cents) =>
    drawRow(document, SUMMARY_COLUMNS, [label, formatCents(cents)], 'bold');
  drawHeading(document, 'Cash summary');
  drawTotal('Opening cash', statement.openingCashCents);
  for (const { label, amountCents } of listStatementChanges(statement)) {
    drawRow(document, SUMMARY_COLUMNS, [label, formatCents(amountCents, { signed: true })]);
  }
  drawTotal('Closing cash', statement.closingCashCents);
  if (statement.closingDebtCents > 0) drawTotal('Shortfall to repay', statement.closingDebtCents);
}

function drawEntries(document, entries) {
  const drawColumnNames = () =>
    drawRow(document, ENTRY_COLUMNS, ['Date', 'Description', 'Amount', 'Cash after'], 'bold');
  drawHeading(document, 'Entries');
  if (entries.length === 0) document.text('No cash moved this month.');
  else drawColumnNames();

  for (const entry of entries) {
    const cells = [
      formatDate(entry.createdAt),
      entry.description,
      formatCents(entry.amountCents, { signed: true }),
      formatCents(entry.cashAfterCents),
    ];
    if (document.y + measureRowHeight(document, ENTRY_COLUMNS, cells) > document.page.maxY()) {
      document.addPage();
      drawColumnNames();
    }
    drawRow(document, ENTRY_COLUMNS, cells);
  }
}

function drawNotes(document) {
  if (document.y + NOTES_HEIGHT > document.page.maxY()) document.addPage();
  document.moveDown(2).fontSize(8).text(POSTING_NOTE).moveDown(0.5);
  document.text(
    `${FDIC_SHORT_FORM.headline} ${FDIC_SHORT_FORM.conditions} ` +
      'For the banks and the conditions, open Account, then What is protected, in the app.',
  );
}

function drawPageFooters(document, title) {
  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = document.switchToPage(pageIndex);
    const footer = `${title} · Page ${pageIndex + 1} of ${pageCount}`;
    document.text(footer, MARGIN, page.maxY() + 18, { lineBreak: false });
  }
}

/** Resolves to the bytes of the PDF. `holder` is { legalName, address, email }. */
export default function renderStatementPdf({ holder, statement, entries }) {
  const month = formatMonth(statement.period);
  const title = `Truepenny ${ACCOUNT_LABELS[statement.accountType]} statement, ${month}`;
  const document = new PdfDocument({
    size: 'LETTER',
    margin: MARGIN,
    bufferPages: true,
    lang: 'en-US',
    info: { Title: title, Author: 'Truepenny' },
  });
  document.registerFont('regular', getFontPath('Inter-Regular'));
  document.registerFont('bold', getFontPath('Inter-SemiBold'));

  document.font('bold').fontSize(12).text('Truepenny');
  drawHeading(document, `${month} statement`, 22);
  drawHolder(document, holder, statement);
  drawSummary(document, statement);
  drawEntries(document, entries);
  drawNotes(document);
  drawPageFooters(document, title);
  document.end();
  return buffer(document);
}
