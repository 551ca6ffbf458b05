const en = {
  title: 'App Settings',
  summary: 'Permissions and language',
  language: {
    title: 'Language',
    device: 'Same as phone',
  },
  permissions: {
    title: 'Permissions',
    detail:
      'All are optional. You can sell and buy without any of them. Tap one to open your phone’s settings.',
    cannotOpen: 'Open your phone’s Settings and choose Carchi.',
  },
  permissionNames: {
    photoLibrary: 'Photos',
    camera: 'Camera',
    phone: 'Phone',
    contacts: 'Contacts',
    microphone: 'Microphone',
    location: 'Location',
  },
  permissionPurposes: {
    photoLibrary: 'Add photos of your car',
    camera: 'Take photos of your car',
    phone: 'Call the customer centre',
    contacts: 'Fill in a phone number',
    microphone: 'Search by voice',
    location: 'Suggest your district',
  },
  permissionStates: {
    granted: 'Allowed',
    limited: 'Limited',
    requestable: 'Not allowed',
    blocked: 'Denied',
    notRequired: 'Not needed',
    unavailable: 'Unavailable',
  },
  permissionNotes: {
    requestable:
      'Not allowed: allow it when asked, or in your phone’s settings.',
    notRequired: 'Not needed: works on this phone without a permission.',
  },
  licenses: {
    title: 'Licences and credits',
    data: 'Data',
    prices: 'Market prices',
    pricesDetail:
      'The bundled price model is fitted to asking prices advertised on Encar in November 2025 and March 2026, as published in the repositories SamsungLionsV9/P_project, ally260509/hipython and chanho0215/hipython. Generation codes and English trim names are model-labelled.',
    districts: 'Districts',
    districtsDetail:
      'Derived from boundaries released by Statistics Korea SGIS under KOGL Type 1, as modified by vuski/admdongkor (CC BY 4.0). English names come from southkorea/southkorea-maps, with model-labelled corrections.',
    fonts: 'Fonts',
    libraries: 'Open-source libraries',
    texts: 'Licence texts',
    cannotOpen: 'The browser did not open. The address is {{url}}',
  },
};

const ko: typeof en = {
  title: '앱 설정',
  summary: '접근 권한과 언어',
  language: {
    title: '언어',
    device: '휴대폰 설정과 동일',
  },
  permissions: {
    title: '선택 접근 권한',
    detail:
      '허용하지 않아도 차를 사고팔 수 있어요.\n항목을 누르면 휴대폰 설정이 열려요.',
    cannotOpen: '휴대폰 설정에서 카치를 선택해 주세요.',
  },
  permissionNames: {
    photoLibrary: '사진',
    camera: '카메라',
    phone: '전화',
    contacts: '연락처',
    microphone: '마이크',
    location: '위치',
  },
  permissionPurposes: {
    photoLibrary: '차량 사진 첨부',
    camera: '차량 사진 촬영',
    phone: '고객센터 전화 연결',
    contacts: '전화번호 가져오기',
    microphone: '음성 검색',
    location: '현재 지역 자동 입력',
  },
  permissionStates: {
    granted: '허용됨',
    limited: '일부 허용',
    requestable: '허용 안 됨',
    blocked: '거부됨',
    notRequired: '필요 없음',
    unavailable: '사용 불가',
  },
  permissionNotes: {
    requestable: '허용 안 됨: 기능을 쓸 때나 휴대폰 설정에서 허용할 수 있어요.',
    notRequired: '필요 없음: 이 휴대폰에서는 권한 없이 쓸 수 있어요.',
  },
  licenses: {
    title: '라이선스 및 데이터 출처',
    data: '데이터',
    prices: '시세',
    pricesDetail:
      '기본 시세 모델은 2025년 11월과 2026년 3월 엔카에 등록된 매물의 판매 희망가로 만들었어요. 자료는 공개 저장소 SamsungLionsV9/P_project, ally260509/hipython, chanho0215/hipython에서 가져왔고, 세대 코드와 영문 등급명은 AI 모델이 붙였어요.',
    districts: '행정구역',
    districtsDetail:
      '통계청 SGIS가 공공누리 제1유형으로 공개하고 vuski/admdongkor(CC BY 4.0)가 수정한 경계 자료를 가공했어요. 영문 지명은 southkorea/southkorea-maps에서 가져와 AI 모델이 보정했어요.',
    fonts: '글꼴',
    libraries: '오픈소스 라이브러리',
    texts: '라이선스 전문',
    cannotOpen: '브라우저를 열지 못했어요. 주소: {{url}}',
  },
};

export const settings = { en, ko };
