import { repeatPerCorner, repeatPerSide, type ItemNames } from './positions.js';

export const UNDERBODY_ITEMS: ItemNames = {
  front_subframe: ['Front subframe', '앞 서브프레임'],
  rear_axle: ['Rear axle carrier', '뒤 차축 멤버'],
  undercover: ['Undertray', '언더커버'],
  undercoating: ['Underseal', '언더코팅'],
  corrosion: ['Underbody corrosion', '하부 부식'],
  jacking_points: ['Jacking points', '잭 포인트'],
  steering_gear: ['Steering rack', '스티어링 기어'],
  brake_lines: ['Brake pipes and hoses', '브레이크 파이프·호스'],
  parking_brake: ['Parking brake mechanism', '주차 브레이크 장치'],
  stabilizer_bar: ['Anti-roll bar', '스태빌라이저 바'],
  ...repeatPerSide({
    drive_shaft: ['Drive shaft and boots', '등속 조인트'],
    lower_arm: ['Lower arm', '로어 암'],
    tie_rod_end: ['Track rod end', '타이로드 엔드'],
    stabilizer_link: ['Anti-roll bar link', '스태빌라이저 링크'],
  }),
  ...repeatPerCorner({
    shock_absorber: ['Shock absorber', '쇼크 업소버'],
    spring: ['Suspension spring', '서스펜션 스프링'],
  }),
};

export const WHEEL_ITEMS: ItemNames = {
  ...repeatPerCorner({
    tire_tread: ['Tyre tread', '타이어 트레드'],
    tire_sidewall: ['Tyre sidewall', '타이어 옆면'],
    tire_pressure: ['Tyre pressure', '타이어 공기압'],
    wheel: ['Wheel and nuts', '휠·너트'],
    brake_pad: ['Brake pads or shoes', '브레이크 패드·라이닝'],
    brake_disc: ['Brake disc or drum', '브레이크 디스크·드럼'],
  }),
};

export const ROAD_TEST_ITEMS: ItemNames = {
  start_up: ['Start-up', '시동'],
  acceleration: ['Acceleration', '가속 성능'],
  power_delivery: ['Smooth power delivery', '동력 전달 충격'],
  braking: ['Braking', '제동 성능'],
  hill_hold: ['Holding on a slope', '경사로 밀림'],
  tracking: ['Straight-line tracking', '직진성'],
  steering_response: ['Steering response', '조향 반응'],
  ride_noise: ['Suspension noise', '하체 소음'],
  bearing_noise: ['Wheel bearing noise', '휠 베어링 소음'],
  vibration: ['Vibration at speed', '고속 주행 진동'],
};

export const PREMIUM_ROAD_TEST_ITEMS: ItemNames = {
  drive_modes: ['Drive modes', '주행 모드 전환'],
  cruise_control: ['Cruise control', '크루즈 컨트롤'],
  wind_noise: ['Wind noise', '풍절음'],
};
