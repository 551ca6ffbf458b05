-- Up Migration
-- The articles that every deployment starts with, the last one listed first.
INSERT INTO tips (slug, topic, cover, action, published_at, title_en, title_ko, summary_en, summary_ko, body_en, body_ko)
VALUES
(
'after-the-sale', 'selling', 'key', 'sellCar', now(),
'Before you hand over the keys',
'차 키를 넘기기 전에 할 일',
'Your car knows where you live and still pays your tolls. A short list for the last day.',
'차에는 집 주소도, 통행료 카드도 남아 있어요. 마지막 날 챙길 것만 모았어요.',
$$## Clear the car
- Take out your Hi-Pass card and the dashcam's memory card. If the toll unit is registered to you, cancel that too.
- Reset the navigation system. It keeps your home address, recent trips and paired phones.
- Remove parking permits and the phone number on the windscreen.
- Look under the seats, behind the sun visors and below the boot floor.
## Settle what is owed
Unpaid fines, car tax or a loan secured on the car can hold up the transfer. Look them up early, and ask your lender how to release a mortgage: making the last payment does not always remove it from the register.
## Close things in the right order
1. Check in your own banking app that the money has arrived.
2. Get proof that the car is registered to its new owner.
3. Only then cancel your insurance, or move it to your next car. Ask about a refund for the unused period.
4. If you paid the year's car tax in advance, ask your district office about the remainder.
5. Remove the car from the maker's connected-car account, and unlink it in Carchi under My Page.
> While the car is registered to you, notices about it still come to you. Keep it insured until the transfer is complete.$$,
$$## 차 안을 비워요
- 하이패스 카드와 블랙박스 메모리 카드를 빼세요. 단말기가 내 명의라면 함께 해지해요.
- 내비게이션을 초기화하세요. 집 주소, 최근 목적지, 연결했던 휴대폰이 남아 있어요.
- 주차 등록 스티커와 앞유리의 전화번호판을 떼세요.
- 시트 아래, 선바이저 뒤, 트렁크 바닥 밑도 살펴보세요.
## 밀린 돈을 정리해요
과태료나 자동차세가 밀려 있거나 차를 담보로 한 대출이 있으면 명의 이전이 늦어질 수 있어요. 미리 조회하고, 저당 해지 방법은 금융사에 물어보세요. 할부를 다 갚아도 저당은 그대로 남아 있는 경우가 있어요.
## 마무리는 이 순서로 해요
1. 내 은행 앱에서 대금이 들어왔는지 확인해요.
2. 명의 이전이 끝났다는 서류를 받아요.
3. 그다음에 보험을 해지하거나 다음 차로 옮겨요. 남은 기간의 보험료 환급도 물어보세요.
4. 자동차세를 연납했다면 남은 기간의 세금을 관할 구청에 문의해요.
5. 제조사 커넥티드 카 계정에서 차를 삭제하고, 카치 마이페이지에서도 연동을 해제해요.
> 내 명의로 남아 있는 동안에는 고지서도 나에게 와요. 이전이 끝날 때까지 보험을 유지하세요.$$
),
(
'avoid-scams', 'buying', 'shield', 'marketPrice', now(),
'Five signs of a used car scam',
'중고차 사기를 알아채는 다섯 가지 신호',
'Most scams need you to hurry. Wherever you shop, these are the moments to slow down.',
'사기는 서두르게 만드는 데서 시작해요. 어디서 사든 이럴 땐 한 번 멈추세요.',
$$## When to walk away
1. The price is far below the market. Sellers know what their cars are worth. A bargain with no explanation is often there only to get you through the door.
2. The car has just been sold. You arrive, the advertised car is gone or suddenly has a fault, and a dearer one is waiting.
3. The seller will not give you the plate. Without it you cannot check the history or who owns the car.
4. The account is in another name. In a three-way scam, a stranger poses as the seller to you and as the buyer to the owner, then keeps your money.
5. You must pay today. Nobody honest needs a transfer before you have seen the papers.
## Three checks before you pay
- Compare the price with Market Price for the same year and mileage.
- Match the plate and the vehicle identification number on the car with the registration certificate.
- Buying privately? The owner, the ID card and the bank account should all show the same name.
## If you have already paid
Call your bank and the police straight away. Keep the advert, the messages and the transfer receipt.
> When you buy on Carchi, use only the payment details shown on your order in the app, never ones sent by message.$$,
$$## 이럴 땐 돌아서세요
1. 시세보다 지나치게 싸요. 파는 사람도 시세를 알아요. 이유 없이 싼 차는 손님을 부르려는 미끼일 때가 많아요.
2. 방금 팔렸다고 해요. 막상 가 보면 광고한 차는 없거나 갑자기 하자가 있다며 더 비싼 차를 권해요.
3. 차량 번호를 알려 주지 않아요. 번호가 없으면 이력도 소유자도 확인할 수 없어요.
4. 계좌 명의가 달라요. 구매자에게는 판매자인 척, 차주에게는 구매자인 척하며 돈만 가로채는 삼자 사기일 수 있어요.
5. 오늘 안에 입금하라고 해요. 정직한 판매자는 서류를 보여 주기 전에 돈부터 요구하지 않아요.
## 입금 전 세 가지 확인
- 같은 연식과 주행거리의 시세와 비교해요.
- 차의 번호판과 차대번호가 자동차등록증과 같은지 봐요.
- 개인 거래라면 소유자, 신분증, 예금주의 이름이 모두 같아야 해요.
## 이미 돈을 보냈다면
바로 은행과 경찰에 연락하세요. 광고 화면, 대화 내용, 이체 내역은 지우지 말고 보관하세요.
> 카치에서 살 때는 앱의 주문 화면에 나온 결제 정보만 이용하세요. 메시지로 받은 계좌에는 보내지 마세요.$$
),
(
'prepare-for-inspection', 'selling', 'tag', 'sellCar', now(),
'Get your car ready for the appraiser',
'평가사 방문 전, 이렇게 준비하세요',
'An hour of preparation makes the visit easier and the offer less of a surprise.',
'한 시간만 준비하면 방문 평가가 수월해지고 제안 금액에 놀랄 일도 줄어요.',
$$## The day before
- Wash the car and empty it. Dirt hides good paint as well as bad.
- Find the registration certificate, every key and your service receipts.
- Put back any original parts that you still have, or keep them with the car.
- Write down what you know is wrong. It is easier to discuss a fault that you mentioned first.
## Should you repair it first?
Usually not without a quote. Bodywork can cost more than it adds to the price, and fresh paint raises the question of what is underneath. Small things, such as a blown bulb, are worth doing.
## Choose a good spot
Pick somewhere bright and level, with room to open every door and the bonnet. If your building controls visitor parking, arrange it in advance.
## From visit to payment
1. The appraiser records the mileage, the condition and photos.
2. You get an offer in the app, with each difference from the estimate itemised.
3. You have 72 hours to accept or decline. After that the offer expires.
4. If you accept, you are paid by transfer to your bank account.
> The estimate is a market price, not an offer. You can cancel until the car has been inspected, and decline afterwards.$$,
$$## 방문 전날
- 세차하고 짐을 비워 두세요. 먼지는 흠집뿐 아니라 좋은 도장 상태도 가려요.
- 자동차등록증, 보조 키를 포함한 모든 키, 정비 영수증을 찾아 두세요.
- 떼어 둔 순정 부품이 있다면 다시 달거나 차에 실어 두세요.
- 알고 있는 하자는 적어 두세요. 먼저 말하면 이야기가 쉬워져요.
## 고치고 파는 게 나을까요?
수리 견적을 받아 보기 전에는 권하지 않아요. 판금과 도색은 오르는 값보다 비용이 클 수 있고, 새로 칠한 자리는 오히려 의심을 사기도 해요. 나간 전구처럼 간단한 것만 손보세요.
## 장소를 골라요
밝고 평평하고, 문과 보닛을 모두 열 수 있는 곳이 좋아요. 방문 차량 등록이 필요한 건물이라면 미리 해 두세요.
## 방문부터 입금까지
1. 평가사가 주행거리와 상태, 사진을 기록해요.
2. 예상 시세와 달라진 이유가 항목별로 적힌 제안이 앱에 도착해요.
3. 72시간 안에 수락하거나 거절해요. 시간이 지나면 제안은 만료돼요.
4. 수락하면 내 계좌로 대금을 받아요.
> 예상 시세는 매입 제안이 아니에요. 평가 전에는 취소할 수 있고, 평가 후에도 거절할 수 있어요.$$
),
(
'instalment-cost', 'buying', 'coins', 'browseCars', now(),
'What an instalment plan really costs',
'할부, 실제로는 얼마를 더 낼까요?',
'A longer term shrinks the monthly payment and grows the total. Here is one car, three ways.',
'기간이 길수록 월 납입금은 줄고 총액은 늘어요. 같은 차를 세 가지로 계산해 봤어요.',
$$## One car, three terms
Take a ₩20,000,000 car with a ₩2,000,000 deposit, so that you borrow ₩18,000,000. At an example rate of 6% a year:
- 12 months: about ₩1,549,000 a month, and ₩590,000 in interest.
- 36 months: about ₩548,000 a month, and ₩1,710,000 in interest.
- 60 months: about ₩348,000 a month, and ₩2,880,000 in interest.
The five-year plan looks the cheapest each month, yet costs almost five times the interest of the one-year plan.
## How to choose
1. Work out what you can pay each month after insurance, fuel and parking.
2. Take the shortest term that fits that amount.
3. Raise the deposit if you can, but keep some savings for repairs.
4. Avoid a term longer than you plan to keep the car. You could owe more than it sells for.
## Before you sign
Check the annual rate, the total that you will repay, and any fee for repaying early. A bank's car loan is worth a comparison.
> On Carchi the deposit is at least 10% of the price, and terms run from 12 to 60 months. Checkout shows the actual rate and monthly amount before you order.$$,
$$## 같은 차, 세 가지 기간
2,000만 원짜리 차에 계약금 200만 원을 내고 1,800만 원을 할부로 한다고 해 볼게요. 금리를 연 6%로 가정하면 이래요.
- 12개월: 월 약 154만 9천 원, 총이자 약 59만 원
- 36개월: 월 약 54만 8천 원, 총이자 약 171만 원
- 60개월: 월 약 34만 8천 원, 총이자 약 288만 원
60개월이 매달 부담은 가장 적지만, 이자는 12개월의 다섯 배에 가까워요.
## 이렇게 고르세요
1. 보험료, 기름값, 주차비를 빼고 매달 낼 수 있는 금액을 계산해요.
2. 그 금액 안에서 가장 짧은 기간을 골라요.
3. 여유가 있으면 계약금을 늘리되, 수리비로 쓸 돈은 남겨 둬요.
4. 차를 탈 기간보다 긴 할부는 피해요. 팔 때 남은 할부금이 차값보다 클 수 있어요.
## 서명하기 전에
연 금리, 총 상환액, 중도상환 수수료를 확인하세요. 은행의 자동차 대출과도 비교해 보면 좋아요.
> 카치의 계약금은 차값의 10% 이상이고, 할부 기간은 12~60개월이에요. 실제 금리와 월 납입금은 주문 전에 결제 화면에서 볼 수 있어요.$$
),
(
'tyres-air-and-noise', 'buying', 'tire', 'browseCars', now(),
'What tyres, air and engine sound tell you',
'타이어, 실내 공기, 엔진 소리 읽는 법',
'Three things that photos cannot show, and how to read them on a car page.',
'사진으로는 알 수 없는 세 가지, 차량 상세 화면에서 이렇게 확인하세요.',
$$## Tyres: compare all four
A new tyre has about 8 mm of tread. Grip on wet roads fades well before it is worn out, so plan on new tyres at around 3 mm, and add them to the price in your head.
- Front lower than rear is normal on a front-wheel-drive car whose tyres were not rotated.
- Left and right far apart can mean poor alignment, wrong pressure or one replaced tyre. Ask which.
- Rubber ages even when parked. The last four digits of the code on the sidewall give the week and year of manufacture.
## Air: lower is cleaner
Use the air quality index to compare cars, then trust your nose. With the doors shut, run the air conditioning and the heater. A musty smell may only be the cabin filter. Smoke is much harder to remove, and damp carpets need an explanation.
## Sound: listen for rhythm
Play the engine clip with earphones. A healthy idle is steady. Knocking, squealing or a speed that rises and falls is worth asking about.
> Compare decibels only between similar cars. A diesel is naturally louder than a petrol engine, and a hybrid can be silent at a standstill.$$,
$$## 타이어: 네 개를 비교해요
새 타이어의 홈 깊이는 8mm 안팎이에요. 다 닳기 전부터 빗길 접지력이 떨어지니, 3mm쯤 남았다면 교체 비용을 차값에 더해서 생각하세요.
- 앞바퀴가 더 닳은 건 위치 교환을 하지 않은 전륜구동 차에서 흔한 일이에요.
- 좌우 차이가 크면 휠 얼라인먼트나 공기압 문제이거나 한쪽만 교체한 것일 수 있어요. 이유를 물어보세요.
- 고무는 세워 둬도 늙어요. 옆면 코드의 마지막 네 자리가 만든 주와 연도예요.
## 실내 공기: 낮을수록 깨끗해요
공기질 지수로 차끼리 비교한 뒤, 마지막엔 직접 맡아 보세요. 문을 닫고 에어컨과 히터를 틀어 보면 돼요. 퀴퀴한 냄새는 필터 문제일 수 있지만 담배 냄새는 빼기 어렵고, 바닥이 축축하다면 이유를 꼭 확인해야 해요.
## 엔진 소리: 리듬을 들어요
엔진 소리는 이어폰으로 들어 보세요. 건강한 공회전은 일정해요. 두드리는 소리나 끼익 소리가 나거나 회전수가 오르내리면 물어보는 게 좋아요.
> 데시벨은 비슷한 차끼리만 비교하세요. 디젤은 원래 가솔린보다 시끄럽고, 하이브리드는 정차 중에 엔진이 꺼지기도 해요.$$
),
(
'read-a-history-report', 'buying', 'document', 'historyLookup', now(),
'How to read a history report',
'차량 이력, 이 순서로 읽으세요',
'Start with ownership, then look at which parts were repaired. The cost comes last.',
'소유 상태부터 보고, 어디를 고쳤는지 확인해요. 수리비는 그다음이에요.',
$$## Ownership comes first
- Normal: no seizure or mortgage was on record on the report's date.
- Seized: an authority or a creditor has a claim on the car, often for unpaid tax or fines.
- Mortgaged: the car is security for a loan.
Do not pay for a seized or mortgaged car until you have seen that the claim is released. The official vehicle register has the current position.
## Accidents: parts matter more than cost
Bumpers, doors and front wings bolt on, and replacing one rarely affects how the car drives. Pillars, side members and the floor are its structure. Repairs there deserve an expert's opinion and a much lower price.
A large bill is not always a large crash: one headlamp on a premium car can cost more than a door on a small one.
## Maintenance: look for a pattern
1. Check that the mileage rises with every entry.
2. Look for regular services, and ask about long gaps.
3. Notice the same repair coming back. The cause may still be there.
> No record does not mean no accident. A repair paid in cash may never be reported, so read the history together with the diagnosis.$$,
$$## 소유 상태가 먼저예요
- 정상: 조회 기준일에 압류나 저당 기록이 없어요.
- 압류: 세금이나 과태료 체납 등으로 기관이나 채권자가 차를 묶어 둔 상태예요.
- 저당: 차가 대출의 담보로 잡혀 있어요.
압류나 저당이 있는 차는 해지된 것을 확인하기 전에는 대금을 보내지 마세요. 현재 상태는 자동차등록원부에서 확인할 수 있어요.
## 사고: 금액보다 부위를 봐요
범퍼, 도어, 앞 펜더는 볼트로 조립하는 부품이라 교환해도 주행에는 영향이 거의 없어요. 필러, 사이드 멤버, 플로어는 차의 뼈대예요. 이곳을 수리했다면 전문가의 의견을 듣고, 가격도 훨씬 낮아야 해요.
수리비가 크다고 꼭 큰 사고는 아니에요. 고급차 헤드램프 하나가 소형차 문짝보다 비싸기도 하거든요.
## 정비: 흐름을 봐요
1. 기록마다 주행거리가 늘어나는지 확인해요.
2. 꾸준히 정비했는지 보고, 공백이 길면 이유를 물어봐요.
3. 같은 수리가 반복되는지 살펴요. 원인이 그대로 남아 있을 수 있어요.
> 기록이 없다고 사고가 없었던 건 아니에요. 자비로 고친 수리는 남지 않을 수 있으니 진단 결과와 함께 보세요.$$
),
(
'what-sets-the-price', 'selling', 'chart', 'marketPrice', now(),
'What decides the price of your car',
'내 차 가격은 무엇으로 정해질까요?',
'Why two cars of the same year sell for different prices, and which number to believe.',
'같은 연식인데 가격이 다른 이유와, 어떤 숫자를 믿어야 하는지 알려드려요.',
$$## Four things set the starting point
1. Model and year. A redesign matters: the last year of one generation and the first of the next can be far apart.
2. Trim. Engine, fuel and equipment level can matter as much as a year of age.
3. Mileage. Drag along the Market Price chart to see what another 10,000 km would cost you.
4. Options. A sunroof, LED headlamps and ventilated seats tend to add the most. Few options return what they cost new.
## Three numbers, three meanings
- The market band shows where most dealers' asking prices fall. It is wide because those cars differ in condition and equipment.
- Your estimate is the price for your trim, mileage and options, plus or minus 4%. Nobody has seen the car yet.
- The offer follows the inspection. It is the only one of the three that you can accept.
## Why an offer can be lower than an advert
An asking price has to cover repairs, cleaning, time on the forecourt and the dealer's margin. Compare an offer with other offers, not with the highest advert that you can find.
> Waiting rarely pays. A car usually loses value with age even while it is parked, and its insurance and tax keep running.$$,
$$## 출발점을 정하는 네 가지
1. 모델과 연식이에요. 세대가 바뀌는 해에는 한 해 차이로도 가격이 크게 벌어질 수 있어요.
2. 등급이에요. 엔진, 연료, 기본 사양의 차이가 연식 1년만큼 크기도 해요.
3. 주행거리예요. 시세 그래프를 좌우로 움직이면 1만km를 더 탈 때 얼마나 내려가는지 보여요.
4. 옵션이에요. 선루프, LED 헤드램프, 통풍 시트가 대체로 값을 많이 올려요. 다만 신차 때 낸 돈을 다 돌려받기는 어려워요.
## 세 가지 숫자, 세 가지 의미
- 시세 범위는 판매 중인 차 대부분의 광고 가격이에요. 차마다 상태와 옵션이 달라서 폭이 넓어요.
- 예상 시세는 내 차의 등급, 주행거리, 옵션으로 계산한 가격의 ±4%예요. 아직 차를 보기 전의 숫자예요.
- 매입 제안은 방문 평가 뒤에 나와요. 셋 중 실제로 수락할 수 있는 유일한 금액이에요.
## 제안이 광고 가격보다 낮을 수 있는 이유
광고 가격에는 수리비, 상품화 비용, 보관 비용, 판매 마진이 들어 있어요. 제안은 가장 비싼 광고가 아니라 다른 곳의 매입 제안과 비교하세요.
> 기다린다고 값이 오르는 일은 드물어요. 세워만 둬도 대개 값은 내려가고, 보험료와 세금은 계속 나가요.$$
),
(
'first-used-car', 'buying', 'checklist', 'browseCars', now(),
'Your first used car, step by step',
'첫 중고차, 이 순서대로 고르세요',
'Set the whole budget first, then let the diagnosis narrow the list for you.',
'전체 예산부터 정하고, 진단 결과로 후보를 좁혀 보세요.',
$$## Budget for more than the car
The price on the page is not all that you will pay. Before you start looking, set money aside for these:
- Acquisition tax and registration. They depend on the car and on you, so ask your district office.
- Insurance. Get a quote first, because new drivers often pay much more than they expect.
- A first service, and perhaps tyres or a battery.
## Narrow it down
1. Describe an ordinary week: who rides with you, how far you go and where you park.
2. Choose two or three models that fit, and look up their market prices.
3. Save a few cars of each as favourites, and compare similar years and mileages.
4. Read the history and the diagnosis before you fall for the photos.
## Read the diagnosis
Each certified Hyundai is checked on 272 items, and each Genesis on 287. An item is marked as passed, repaired or replaced. Start with those that did not simply pass. New brake pads are good news. Work on the body, the engine or the transmission is a reason to ask what happened.
> Tapping Buy reserves the car for 30 minutes while you pay the deposit. Decide how you will pay beforehand, and have insurance in place before you drive.$$,
$$## 차값만 예산이 아니에요
화면에 보이는 가격이 전부는 아니에요. 차를 고르기 전에 이 비용부터 떼어 두세요.
- 취득세와 이전 등록 비용이에요. 차와 구매자에 따라 다르니 관할 구청에 확인하세요.
- 보험료예요. 첫 가입은 생각보다 훨씬 비쌀 수 있으니 견적부터 받아 보세요.
- 첫 정비 비용이에요. 타이어나 배터리를 갈아야 할 수도 있어요.
## 후보를 좁혀요
1. 평소 일주일을 떠올려요. 누구와 타는지, 얼마나 달리는지, 어디에 주차하는지요.
2. 어울리는 모델을 두세 개 고르고 시세를 확인해요.
3. 모델마다 몇 대씩 찜해 두고 연식과 주행거리가 비슷한 차끼리 비교해요.
4. 사진에 반하기 전에 이력과 진단 결과부터 읽어요.
## 진단 결과를 읽어요
인증 중고차는 현대 272개, 제네시스 287개 항목을 진단하고 항목마다 양호, 수리, 교환 여부를 표시해요. 수리하거나 교환한 항목부터 보세요. 브레이크 패드를 새로 갈았다면 반가운 소식이에요. 차체, 엔진, 변속기에 손을 댔다면 무슨 일이 있었는지 물어보세요.
> 구매하기를 누르면 계약금을 내는 동안 차가 30분간 예약돼요. 결제 방법은 미리 정해 두고, 보험은 운전하기 전에 가입하세요.$$
);

-- Down Migration
DELETE FROM tips WHERE slug IN (
  'after-the-sale', 'avoid-scams', 'prepare-for-inspection', 'instalment-cost',
  'tyres-air-and-noise', 'read-a-history-report', 'what-sets-the-price', 'first-used-car'
);
