/** Item code to English and Korean name. Diagnoses store the codes, so a code is never changed or removed. */
export type ItemNames = Record<string, [en: string, ko: string]>;

const SIDES: ItemNames = { left: ['left', '왼쪽'], right: ['right', '오른쪽'] };

const CORNERS: ItemNames = {
  front_left: ['front left', '앞 왼쪽'],
  front_right: ['front right', '앞 오른쪽'],
  rear_left: ['rear left', '뒤 왼쪽'],
  rear_right: ['rear right', '뒤 오른쪽'],
};

function repeatAtPositions(parts: ItemNames, positions: ItemNames): ItemNames {
  const items: ItemNames = {};
  for (const [partCode, [partEn, partKo]] of Object.entries(parts)) {
    for (const [positionCode, [en, ko]] of Object.entries(positions)) {
      items[`${partCode}_${positionCode}`] = [
        `${partEn} (${en})`,
        `${partKo} (${ko})`,
      ];
    }
  }
  return items;
}

export function repeatPerSide(parts: ItemNames): ItemNames {
  return repeatAtPositions(parts, SIDES);
}

export function repeatPerCorner(parts: ItemNames): ItemNames {
  return repeatAtPositions(parts, CORNERS);
}
