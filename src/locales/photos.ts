const en = {
  camera: 'Camera',
  library: 'Library',
  count: '{{photoCount}} of {{maximumCount}} photos',
  photo: 'Photo {{number}}',
  remove: 'Remove photo {{number}}',
  retry: 'Upload photo {{number}} again',
  uploading: 'Uploading photo {{number}}',
  uploaded: 'Photo {{number}} uploaded',
  waiting: 'Waiting',
  failed: 'A photo did not upload',
  waitingOffline: 'Photos upload when you are back online.',
  incomplete: 'Wait for the photos to upload, or remove those that failed.',
  previous: 'Previous photo',
  next: 'Next photo',
  unavailable: 'We could not load this photo',
  problems: {
    cameraRefused: 'Camera access is off, so photos come from your library.',
    libraryRefused:
      'Photo access is off. Allow it in settings, or use the camera.',
    bothRefused: 'Allow camera or photo access in settings to add photos.',
    pickerFailed: 'We could not open that photo. Try again.',
  },
};

const ko: typeof en = {
  camera: '카메라',
  library: '앨범',
  count: '사진 {{photoCount}}/{{maximumCount}}장',
  photo: '사진 {{number}}',
  remove: '사진 {{number}} 삭제',
  retry: '사진 {{number}} 다시 올리기',
  uploading: '사진 {{number}} 올리는 중',
  uploaded: '사진 {{number}} 업로드 완료',
  waiting: '대기 중',
  failed: '올리지 못한 사진이 있어요',
  waitingOffline: '인터넷에 다시 연결되면 사진을 올릴게요.',
  incomplete: '사진이 다 올라갈 때까지 기다리거나 실패한 사진을 지워 주세요.',
  previous: '이전 사진',
  next: '다음 사진',
  unavailable: '사진을 불러오지 못했어요',
  problems: {
    cameraRefused: '카메라 권한이 꺼져 있어 앨범에서 사진을 가져와요.',
    libraryRefused:
      '사진 권한이 꺼져 있어요. 설정에서 허용하거나 카메라로 찍어 주세요.',
    bothRefused:
      '사진을 추가하려면 설정에서 카메라나 사진 권한을 허용해 주세요.',
    pickerFailed: '사진을 열지 못했어요. 다시 시도해 주세요.',
  },
};

export const photos = { en, ko };
