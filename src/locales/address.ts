const en = {
  map: 'Map. Tap to move the pin.',
  moveHint: 'Tap the map to move the pin',
  placeHint: 'Tap the map to place the pin',
  useLocation: 'Use my location',
  district: 'District',
  districtPlaceholder: 'Search for a district',
  detail: 'Street and building',
  detailPlaceholder: 'e.g. 152 Teheran-ro, car park B2',
  status: {
    locating: 'Finding your district…',
    suggested: 'From your location. Tap to change.',
    refused: 'Location is off, so choose the district yourself.',
    noFix: 'We could not find your location. Choose the district yourself.',
    outOfArea: 'We found no Korean district at that spot. Search for one.',
    failed: 'We could not look up the district. Search for it instead.',
  },
  mapUnavailable: 'The map did not load. The address is enough.',
  search: {
    title: 'Choose a district',
    placeholder: 'e.g. Gangnam, Jeju',
    nearby: 'Nearby',
    promptTitle: 'Where is it?',
    promptDetail: 'Type a district, city or province in Korean or English.',
    emptyTitle: 'No district found',
    emptyDetail: 'Try a district or city name, without the street.',
  },
  errors: {
    district: 'Choose a district.',
    detail: 'Enter the street and building.',
    detailTooLong: 'That is too long. Shorten the address.',
  },
};

const ko: typeof en = {
  map: '지도. 눌러서 핀을 옮길 수 있어요.',
  moveHint: '지도를 눌러 핀을 옮겨 보세요',
  placeHint: '지도를 눌러 위치를 정해 주세요',
  useLocation: '현재 위치로 찾기',
  district: '지역',
  districtPlaceholder: '시·군·구 검색',
  detail: '상세 주소',
  detailPlaceholder: '예) 테헤란로 152 지하 2층 주차장',
  status: {
    locating: '지역을 찾고 있어요…',
    suggested: '현재 위치로 찾았어요. 다르면 변경해 주세요.',
    refused: '위치 권한이 꺼져 있어요. 지역을 직접 선택해 주세요.',
    noFix: '현재 위치를 찾지 못했어요. 지역을 직접 선택해 주세요.',
    outOfArea: '그 위치에서는 국내 지역을 찾지 못했어요. 직접 검색해 주세요.',
    failed: '지역을 확인하지 못했어요. 직접 검색해 주세요.',
  },
  mapUnavailable: '지도를 불러오지 못했어요. 주소만 입력해도 돼요.',
  search: {
    title: '지역 선택',
    placeholder: '예) 강남, 분당, 부산 중구',
    nearby: '가까운 지역',
    promptTitle: '어느 지역인가요?',
    promptDetail: '시·군·구 이름을 입력해 주세요. 초성으로도 찾을 수 있어요.',
    emptyTitle: '검색 결과가 없어요',
    emptyDetail: '시·군·구 이름으로 검색해 보세요.',
  },
  errors: {
    district: '지역을 선택해 주세요.',
    detail: '상세 주소를 입력해 주세요.',
    detailTooLong: '주소가 너무 길어요. 조금 줄여 주세요.',
  },
};

export const address = { en, ko };
