import type { ItemNames } from './positions.js';

// Each exported list has 40 items, so a brand's total is the same for every fuel.

const SHARED_ITEMS: ItemNames = {
  battery: ['12 V battery', '12V 배터리'],
  battery_terminals: ['Battery terminals', '배터리 단자'],
  fuse_box: ['Fuse box', '퓨즈 박스'],
  wiring: ['Wiring harness', '배선'],
  coolant: ['Coolant', '냉각수'],
  coolant_hoses: ['Coolant hoses', '냉각수 호스'],
  radiator: ['Radiator', '라디에이터'],
  cooling_fan: ['Cooling fan', '냉각 팬'],
  water_pump: ['Water pump', '워터 펌프'],
  brake_fluid: ['Brake fluid', '브레이크액'],
  master_cylinder: ['Brake master cylinder', '브레이크 마스터 실린더'],
  brake_booster: ['Brake booster', '브레이크 부스터'],
  compressor: ['Air conditioning compressor', '에어컨 컴프레서'],
  condenser: ['Air conditioning condenser', '에어컨 콘덴서'],
  washer_fluid: ['Washer fluid', '워셔액'],
  hood_latch: ['Bonnet latch', '보닛 잠금장치'],
};

const ENGINE_ITEMS: ItemNames = {
  ...SHARED_ITEMS,
  engine_oil: ['Engine oil', '엔진 오일'],
  oil_filter: ['Oil filter', '오일 필터'],
  oil_pan: ['Sump', '오일 팬'],
  valve_cover: ['Rocker cover', '로커암 커버'],
  cylinder_head: ['Cylinder head and gasket', '실린더 헤드·개스킷'],
  timing_drive: ['Timing chain or belt', '타이밍 체인·벨트'],
  drive_belt: ['Drive belt', '구동 벨트'],
  engine_mounts: ['Engine mounts', '엔진 마운트'],
  air_filter: ['Engine air filter', '에어 클리너'],
  plugs: ['Spark or glow plugs', '점화·예열 플러그'],
  injectors: ['Injectors', '인젝터'],
  fuel_tank: ['Fuel tank and lines', '연료 탱크·라인'],
  exhaust: ['Exhaust and silencer', '배기관·머플러'],
  catalyst: ['Catalytic converter', '촉매 장치'],
  transmission_fluid: ['Transmission fluid', '변속기 오일'],
  transmission_case: ['Transmission case', '변속기 케이스'],
};

const HIGH_VOLTAGE_ITEMS: ItemNames = {
  traction_battery: ['High-voltage battery health', '고전압 배터리 성능'],
  cell_balance: ['Battery cell balance', '배터리 셀 전압 편차'],
  battery_cooling: ['Battery cooling', '배터리 냉각 장치'],
  high_voltage_cables: ['High-voltage cables', '고전압 케이블'],
  drive_motor: ['Drive motor', '구동 모터'],
  inverter: ['Inverter', '인버터'],
  dc_converter: ['DC-DC converter', '저전압 직류 변환기'],
  regenerative_braking: ['Regenerative braking', '회생 제동'],
};

const ELECTRIC_DRIVE_ITEMS: ItemNames = {
  ...SHARED_ITEMS,
  ...HIGH_VOLTAGE_ITEMS,
  battery_case: ['Battery case', '배터리 케이스'],
  battery_management: ['Battery management system', '배터리 관리 시스템'],
  insulation: ['Insulation resistance', '절연 저항'],
  service_plug: ['Service disconnect', '안전 플러그'],
  junction_box: ['High-voltage junction box', '고전압 정션 박스'],
  reduction_gear: ['Reduction gear and oil', '감속기·오일'],
  motor_mounts: ['Motor mounts', '모터 마운트'],
  pedestrian_sound: ['Pedestrian warning sound', '가상 엔진 사운드'],
};

export const COMBUSTION_ITEMS: ItemNames = {
  ...ENGINE_ITEMS,
  starter: ['Starter motor', '시동 모터'],
  alternator: ['Alternator', '발전기'],
  intake_manifold: ['Intake manifold', '흡기 매니폴드'],
  throttle_body: ['Throttle body', '스로틀 보디'],
  fuel_pump: ['Fuel pump', '연료 펌프'],
  thermostat: ['Thermostat', '서모스탯'],
  idle_speed: ['Idle speed', '공회전 상태'],
  emissions: ['Exhaust emissions', '배출가스'],
};

export const HYBRID_ITEMS: ItemNames = {
  ...ENGINE_ITEMS,
  ...HIGH_VOLTAGE_ITEMS,
};

export const ELECTRIC_ITEMS: ItemNames = {
  ...ELECTRIC_DRIVE_ITEMS,
  charging_port: ['Charging port', '충전 단자'],
  charging_lock: ['Charging connector lock', '충전 커넥터 잠금장치'],
  onboard_charger: ['On-board charger', '차량 탑재 충전기'],
  slow_charging: ['AC charging', '완속 충전'],
  fast_charging: ['DC rapid charging', '급속 충전'],
  charging_indicator: ['Charging indicator', '충전 표시등'],
  battery_heater: ['Battery heater', '배터리 히터'],
  range_estimate: ['Range at full charge', '완충 주행 가능 거리'],
};

export const HYDROGEN_ITEMS: ItemNames = {
  ...ELECTRIC_DRIVE_ITEMS,
  fuel_cell_stack: ['Fuel cell stack', '연료전지 스택'],
  hydrogen_tanks: ['Hydrogen tanks', '수소 탱크'],
  hydrogen_lines: ['Hydrogen lines and valves', '수소 배관·밸브'],
  hydrogen_sensors: ['Hydrogen leak sensors', '수소 누출 감지 센서'],
  hydrogen_receptacle: ['Hydrogen filler', '수소 충전구'],
  air_compressor: ['Fuel cell air compressor', '공기 압축기'],
  stack_air_filter: ['Fuel cell air filter', '연료전지 공기 필터'],
  ion_filter: ['Ion filter', '이온 필터'],
};
