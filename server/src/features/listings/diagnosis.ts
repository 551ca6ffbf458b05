import type { ChecklistCategory, ChecklistItem } from './checklist.js';
import type {
  Diagnosis,
  DiagnosisItem,
  DiagnosisSummary,
  ItemResult,
} from './schemas.js';

interface DiagnosisInput {
  checklist: ChecklistCategory[];
  inspectedOn: string;
  /** The result of each item that did not pass. */
  findings: Map<string, ItemResult>;
}

const RESULT_ORDER: ItemResult[] = ['replaced', 'repaired', 'pass'];

function sortByResult(items: DiagnosisItem[]): DiagnosisItem[] {
  return items.toSorted(
    (left, right) =>
      RESULT_ORDER.indexOf(left.result) - RESULT_ORDER.indexOf(right.result),
  );
}

function addResults(
  items: ChecklistItem[],
  findings: DiagnosisInput['findings'],
): DiagnosisItem[] {
  return sortByResult(
    items.map(item => ({ ...item, result: findings.get(item.code) ?? 'pass' })),
  );
}

function countResults(itemTotal: number, items: DiagnosisItem[]) {
  const repairedCount = items.filter(item => item.result === 'repaired').length;
  const replacedCount = items.filter(item => item.result === 'replaced').length;
  return {
    itemTotal,
    passedCount: itemTotal - repairedCount - replacedCount,
    repairedCount,
    replacedCount,
  };
}

export function summarizeDiagnosis({
  checklist,
  inspectedOn,
  findings,
}: DiagnosisInput): DiagnosisSummary {
  const allFindings: DiagnosisItem[] = [];
  const categories = checklist.map(({ code, name, items }) => {
    const categoryFindings = addResults(
      items.filter(item => findings.has(item.code)),
      findings,
    );
    allFindings.push(...categoryFindings);
    return { code, name, ...countResults(items.length, categoryFindings) };
  });
  const itemTotal = checklist.reduce((sum, { items }) => sum + items.length, 0);
  return {
    ...countResults(itemTotal, allFindings),
    inspectedOn,
    categories,
    findings: sortByResult(allFindings),
  };
}

export function describeDiagnosis({
  checklist,
  inspectedOn,
  findings,
}: DiagnosisInput): Diagnosis {
  const categories = checklist.map(({ code, name, items }) => {
    const results = addResults(items, findings);
    return {
      code,
      name,
      ...countResults(items.length, results),
      items: results,
    };
  });
  const allItems = categories.flatMap(category => category.items);
  return {
    ...countResults(allItems.length, allItems),
    inspectedOn,
    categories,
  };
}
