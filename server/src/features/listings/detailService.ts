import type { Context } from '../../context.js';
import { createNotFoundError } from '../../http/errors.js';
import { findHistoryReport, summarizeHistory } from '../history/service.js';
import { getPriceModel, toCatalog } from '../pricing/service.js';
import { getChecklist } from './checklist.js';
import { describeDiagnosis, summarizeDiagnosis } from './diagnosis.js';
import { applyReservationExpiry } from './listing.js';
import { describePhotoFile, getMediaUrl } from './mediaService.js';
import { selectListingDetail, type ListingDetailRow } from './queries.js';
import type { Diagnosis, ListingDetail, Sensory } from './schemas.js';
import { toSummary } from './summaryService.js';
import { COLOR_NAMES } from './vocabulary.js';

async function getDetailRow(
  context: Context,
  id: string,
): Promise<ListingDetailRow> {
  const row = await selectListingDetail(context.pool, id);
  if (row === null) {
    throw createNotFoundError();
  }
  return applyReservationExpiry(row, context.clock.now());
}

function toDiagnosisInput({
  brand,
  fuel,
  inspectedOn,
  findings,
}: ListingDetailRow) {
  return {
    checklist: getChecklist(brand, fuel),
    inspectedOn,
    findings: new Map(findings.map(({ key, value }) => [key, value])),
  };
}

function toSensory(row: ListingDetailRow): Sensory {
  const [frontLeft, frontRight, rearLeft, rearRight] = row.tireTreadMm;
  return {
    tireTreadMm: { frontLeft, frontRight, rearLeft, rearRight },
    airQualityIndex: row.airQualityIndex,
    engineNoiseDb: row.engineNoiseDb,
    engineAudioUrl: getMediaUrl(row.engineAudioFile),
  };
}

export async function getListingDetail(
  context: Context,
  id: string,
  viewerId: string | null,
): Promise<ListingDetail> {
  const row = await getDetailRow(context, id);
  const historyReport = await findHistoryReport(context.pool, row.plate);
  const priceModel = await getPriceModel(context);
  const { brands, options } = toCatalog(priceModel);
  return {
    ...toSummary(priceModel, row, context.clock.now()),
    plate: row.plate,
    brandName: brands.find(({ brand }) => brand === row.brand)?.name ?? {
      en: row.brand,
      ko: row.brand,
    },
    trimId: row.trimId,
    colorName: COLOR_NAMES[row.color],
    options: options.filter(({ code }) => row.options.includes(code)),
    photos: row.photoFiles.map(describePhotoFile),
    listedAt: row.listedAt,
    diagnosis: summarizeDiagnosis(toDiagnosisInput(row)),
    sensory: toSensory(row),
    history: historyReport && summarizeHistory(historyReport),
    isReservedByViewer: viewerId !== null && row.reservedBy === viewerId,
    reservedUntil: row.reservedUntil,
  };
}

export async function getDiagnosis(
  context: Context,
  id: string,
): Promise<Diagnosis> {
  return describeDiagnosis(toDiagnosisInput(await getDetailRow(context, id)));
}
