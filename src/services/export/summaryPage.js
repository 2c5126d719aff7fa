import { placesOf } from '../../../rules/records/paths.js';
import { layOutGddChart } from '../../../rules/weather/chart.js';
import { describeAnswer, describeWeather } from '../../i18n/answers.js';
import { formatDateTime, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import {
  describeGdd,
  describeGddChart,
  formatGddTotal,
  hasDays,
  markText,
} from '../../i18n/measures.js';
import { placeLabel } from './answerColumns.js';
import html from './html.js';

const CHART = { width: 640, height: 160 };

/** The summary's style sheet, in the app's `colors`. */
export const summaryStyles = ({ text, muted, band, tint, divider, warning, warningTint }) => `
  @page { margin: 14mm; }
  body { margin: 0; color: ${text}; font: 13px/1.4 -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  header { padding: 14px 16px; border-radius: 6px; background: ${band}; }
  h1 { margin: 0; font-size: 22px; line-height: 1.2; }
  h2 { margin: 18px 0 6px; font-size: 15px; break-after: avoid; }
  p { margin: 3px 0; }
  p, th, .label { color: ${muted}; }
  header p { color: ${text}; }
  .notice { margin: 8px 0; padding: 8px 12px; border-radius: 6px; background: ${warningTint}; color: ${text}; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 4px 10px 4px 0; border-bottom: 1px solid ${divider}; text-align: left; vertical-align: top; }
  tr, section { break-inside: avoid; }
  .cards { display: flex; flex-wrap: wrap; justify-content: space-between; }
  .cards section { box-sizing: border-box; width: 49%; margin-top: 12px; padding: 12px 16px; border-radius: 6px; background: ${tint}; }
  .cards h2 { margin: 0; }
  .cards b { font-size: 20px; }
  .cards td { padding: 2px 0; border: 0; }
  .cards td + td { width: 35%; text-align: right; }
  .answers { width: 60%; }
  .records { font-size: 11px; }
  .columns { columns: 2; }
  .columns div { break-inside: avoid; }
  .answer { white-space: pre-wrap; }
  svg { width: 100%; }
  svg text { fill: ${muted}; font-size: 11px; }
  svg line { stroke: ${divider}; }
  svg path { fill: none; stroke: ${text}; stroke-width: 2; }
  svg rect { fill: ${warning}; fill-opacity: 0.18; }`;

const card = ({ title, total, rows, note, warning }) =>
  html`<section>
    <h2>${title}</h2>
    <b>${total}</b>
    <table>
      ${rows.map(
        ({ label, text }) =>
          html`<tr>
            <td>${label}</td>
            <td>${text}</td>
          </tr>`,
      )}
    </table>
    <p>${note}${warning}</p>
  </section>`;

const chart = (gdd, unitSystem) => {
  const { top, right, bottom, left, path, gaps, ticks, marks } = layOutGddChart(gdd, {
    ...CHART,
    unitSystem,
  });
  return html`<svg
    role="img"
    aria-label="${describeGddChart(gdd, unitSystem)}"
    viewBox="0 0 ${CHART.width} ${CHART.height}"
  >
    ${gaps.map(({ x, width }) => html`<rect x="${x}" y="${top}" width="${width}" height="${bottom - top}" />`)}
    ${ticks.map(({ y, value }) => html`<line x1="${left}" x2="${right}" y1="${y}" y2="${y}" /><text x="${left - 6}" y="${y + 4}" text-anchor="end">${formatNumber(value)}</text>`)}
    <path d="${path}" />
    ${marks.map((mark) => html`<text x="${mark.x}" y="${CHART.height - 8}" text-anchor="${mark.anchor}">${markText(mark)}</text>`)}
  </svg>`;
};

const gddSection = (gdd, unitSystem) =>
  html`<section>
    <h2>${t('gdd_title')}: ${formatGddTotal(gdd, unitSystem)}</h2>
    <p>
      ${describeGdd(gdd, unitSystem)} ${t('gdd_days_missing')}: ${formatNumber(gdd.daysMissing)}
    </p>
    ${hasDays(gdd) && chart(gdd, unitSystem)}
  </section>`;

const answersOf = ({ version, values, weather, notes }, context) =>
  [
    ...placesOf(version.fields, values).map((place) => [
      placeLabel(place),
      describeAnswer(place.field, place.answer, context),
    ]),
    [t('weather_title'), describeWeather(weather, context.unitSystem)],
    [t('notes'), notes],
  ].filter(([, text]) => text);

const recordRow = (record, context) =>
  html`<tr>
    <td>
      ${formatDateTime(record.capturedAt)}
      <p>${record.authorName}</p>
    </td>
    <td>
      <b>${record.version.name}</b>
      <p>${record.assetName}</p>
    </td>
    <td>
      <div class="columns">
        ${answersOf(record, context).map(([label, text]) => html`<div><span class="label">${label}:</span> <span class="answer">${text}</span></div>`)}
      </div>
    </td>
  </tr>`;

/** The markup of the summary's body, from what `readSummary` gathers. */
export const summaryBody = ({
  organisation,
  scope,
  limits,
  madeAt,
  cards,
  gdds,
  records,
  total,
  names,
}) => {
  const { unitSystem } = organisation;
  const counts = { shown: formatNumber(records.length), total: formatNumber(total) };
  const partial = total > records.length;
  const notice = partial && html`<p class="notice">${t('export_latest_of', counts)}</p>`;
  return html`<header>
      <h1>${organisation.name}</h1>
      <p>
        ${scope || t('dashboard_everything')} ·
        ${t('export_made', { date: formatDateTime(madeAt) })}
      </p>
      <p>${limits}</p>
    </header>
    ${notice}
    <div class="cards">${cards.map(card)}</div>
    ${gdds.map((gdd) => gddSection(gdd, unitSystem))}
    ${
      records.length > 0 &&
      html`<h2>${partial ? t('export_latest', counts) : t('tab_records')}</h2>
        <table class="records">
          <thead>
            <tr>
              <th>${t('export_col_recorded')}</th>
              <th>${t('export_col_form')}</th>
              <th class="answers">${t('export_answers')}</th>
            </tr>
          </thead>
          ${records.map((record) => recordRow(record, { unitSystem, names, withOriginal: true }))}
        </table>`
    }`.markup;
};
