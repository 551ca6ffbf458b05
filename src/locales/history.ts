const en = {
  ownership: 'Ownership status',
  maintenance: 'Maintenance',
  accidents: 'Accidents',
  inspections: 'Inspections',
  noEntries: 'None in this report',
  asOf: 'Data as of {{date}}',
  result: { pass: 'Passed', fail: 'Failed' },
  status: {
    normal: {
      name: 'Normal',
      meaning: 'No seizure or mortgage is recorded against this car.',
    },
    seized: {
      name: 'Seized',
      meaning:
        'This car is under seizure, often for unpaid tax, fines or debt. Do not pay until the seller has had it lifted.',
    },
    mortgaged: {
      name: 'Mortgaged',
      meaning:
        'This car secures a loan, and the lender’s claim stays with it after a sale. Ask for proof of release before you pay.',
    },
  },
  noRecord: {
    title: 'No record',
    titleForPlate: 'No record for {{plate}}',
    detail:
      'We hold no report for this plate. That does not mean its history is clean: ask for the registration and insurance records before you buy.',
    action: 'Check another plate',
  },
  summary: {
    overline: 'History',
    title: 'Where it has been',
    accidents_one: '{{count}} accident · {{cost}} in repairs',
    accidents_other: '{{count}} accidents · {{cost}} in repairs',
    maintenance_one: '{{count}} visit, on {{date}}',
    maintenance_other: '{{count}} visits, last on {{date}}',
    open: 'See the history report',
  },
  lookup: {
    title: 'History Lookup',
    tileDetail: 'Check a car\nby its plate.',
    headline: 'Know a car’s past\nfrom its plate.',
    guestHint: 'Reports are for members. You will sign in next.',
    contents: 'In the report',
    ownership: 'Whether it is seized or mortgaged',
    maintenance: 'Work done, with the mileage',
    accidents: 'Damaged parts and repair costs',
    inspections: 'Each date and result',
    submit: 'Look up history',
  },
  report: {
    title: 'History Report',
    limitReached: 'Lookup limit reached',
    goBack: 'Go back',
    recordCount: '{{total}}',
    totalCost: '{{cost}} in repairs altogether',
    unknownParts: 'Parts not stated',
    showAll: 'Show all {{total}}',
    caveat:
      'Unreported repairs, and anything after the date of the data, do not appear here. Check the registration record on the day you buy.',
  },
};

const ko: typeof en = {
  ownership: '소유 상태',
  maintenance: '정비 이력',
  accidents: '사고 이력',
  inspections: '성능 점검',
  noEntries: '리포트에 기재된 내역이 없어요',
  asOf: '{{date}} 기준',
  result: { pass: '적합', fail: '부적합' },
  status: {
    normal: {
      name: '정상',
      meaning: '명의 이전에 걸림돌이 되는 압류나 저당 기록이 없어요.',
    },
    seized: {
      name: '압류',
      meaning:
        '세금·과태료 체납이나 채무 등으로 압류된 차량이에요. 압류가 풀리기 전에는 대금을 보내지 마세요.',
    },
    mortgaged: {
      name: '저당',
      meaning:
        '대출 담보로 잡힌 차량이에요. 저당권은 차를 산 뒤에도 남으니, 대금을 보내기 전에 말소됐는지 확인하세요.',
    },
  },
  noRecord: {
    title: '조회된 기록이 없어요',
    titleForPlate: '{{plate}} 기록이 없어요',
    detail:
      '카치에 이 번호의 리포트가 없을 뿐, 무사고라는 뜻은 아니에요. 구매 전에 등록원부와 보험 이력을 꼭 확인하세요.',
    action: '다른 번호 조회하기',
  },
  summary: {
    overline: '차량 이력',
    title: '이 차가 지나온 길',
    accidents_one: '{{count}}건 · 수리비 {{cost}}',
    accidents_other: '{{count}}건 · 수리비 {{cost}}',
    maintenance_one: '{{count}}회 · {{date}}',
    maintenance_other: '{{count}}회 · 최근 {{date}}',
    open: '이력 리포트 보기',
  },
  lookup: {
    title: '통합 이력 조회',
    tileDetail: '차량 번호로 보는\n압류·사고·정비',
    headline: '차량 번호 하나로\n이력을 확인하세요',
    guestHint: '회원 전용 서비스예요. 로그인하면 바로 조회돼요.',
    contents: '리포트에 담기는 내용',
    ownership: '압류·저당 여부',
    maintenance: '정비 내용과 당시 주행거리',
    accidents: '손상 부위와 수리비',
    inspections: '점검 날짜와 결과',
    submit: '이력 조회하기',
  },
  report: {
    title: '이력 리포트',
    limitReached: '조회 한도를 모두 썼어요',
    goBack: '돌아가기',
    recordCount: '{{total}}건',
    totalCost: '수리비 합계 {{cost}}',
    unknownParts: '부위 정보 없음',
    showAll: '{{total}}건 모두 보기',
    caveat:
      '신고되지 않은 수리와 기준일 이후의 변동은 나오지 않아요. 계약 당일에 등록원부를 다시 확인하세요.',
  },
};

export const history = { en, ko };
