import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { formatDate } from '../../src/utils/formatDates';
import { test as base, expect } from './fixtures';

export const SOURCE = 'Motor Trade Monthly';
const KOREAN_NAMES = {
  Avante: '아반떼',
  Casper: '캐스퍼',
  Grandeur: '그랜저',
  'Santa Fe': '싼타페',
};

// The months precede the seed. April has fewer than ten models and a dominant one; Nexo is new in it.
const SALES_BY_MONTH = {
  '2018-03': { Grandeur: 20000, Avante: 12000 },
  '2019-02': {
    Grandeur: 8000,
    Avante: 5200,
    G80: 4100,
    Palisade: 3900,
    Casper: 3500,
    Tucson: 3300,
    Sonata: 2900,
    GV70: 2500,
    'Santa Fe': 2000,
    GV80: 1800,
  },
  '2019-03': {
    Grandeur: 8400,
    'Santa Fe': 5100,
    Avante: 4900,
    Casper: 3800,
    G80: 3600,
    Palisade: 3100,
    Tucson: 3000,
    Sonata: 2900,
    'Ioniq 5': 2400,
    GV70: 2100,
    GV80: 700,
  },
  '2019-04': { Casper: 128000, Avante: 310, Nexo: 4 },
};

function importSales(backend, outputDirectory) {
  const lines = Object.entries(SALES_BY_MONTH).flatMap(([month, values]) =>
    Object.entries(values).map(
      ([model, value]) => `${month},${model},sales,${value}`,
    ),
  );
  const filePath = path.join(outputDirectory, 'sales.csv');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(filePath, ['month,model,metric,value', ...lines].join('\n'));
  return backend.runCommand('import-trends', filePath, '--source', SOURCE);
}

export const test = base.extend({
  async trendsPage({ page, t, language, backend }, use, testInfo) {
    const getName = model =>
      (language === 'ko' && KOREAN_NAMES[model]) || model;
    const getMonthLabel = month => formatDate(month, 'month', language);
    const getButton = name => page.getByRole('button', { name });
    const getRadio = name => page.getByRole('radio', { name });
    await use({
      getName,
      getMonthLabel,
      getButton,
      getRadio,
      bars: getButton(/^(No\. )?\d+위?, /),
      getBar: (rank, model) =>
        getButton(
          new RegExp(
            `^${t('trends.ranking.rank', { rank })}, ${model ? getName(model) : ''}`,
          ),
        ),
      monthButton: getButton(t('trends.month.choose')),
      async openImportedMonth(month) {
        await importSales(backend, testInfo.outputDir);
        await page.goto('/insights');
        await getButton(t('trends.teaser.open')).click();
        await getRadio(t('trends.sales.name')).click();
        await getButton(t('trends.month.choose')).click();
        await getRadio(getMonthLabel(month)).click();
        await expect(getButton(t('trends.month.choose'))).toHaveText(
          getMonthLabel(month),
        );
      },
    });
  },
});
