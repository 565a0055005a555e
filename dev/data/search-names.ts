import { generateName } from './names';
import { pickItem, type RandomSource } from './random';

type NameGenerator = (getRandom: RandomSource) => string;

/** Concatenates one item of each space-separated list. "_" stands for a space. */
function createGenerator(...itemLists: string[]): NameGenerator {
  const parts = itemLists.map(itemList => itemList.split(/\s+/));
  return getRandom =>
    parts
      .map(items => pickItem(getRandom, items))
      .join('')
      .replaceAll('_', ' ');
}

// Composing names from syllables gives thousands of distinct, similar words.
const NAME_GENERATORS: NameGenerator[] = [
  generateName,
  createGenerator(
    'Ab Am An Bhav Chand Dev Gir Har Jag Kam Lok Mah Nar Prem Raj Sur Vik Yog',
    'esh ika endra ita ansh ini deep anya ish ali',
    '_',
    'Agar Bhat Chatur Desh Gang Kris Maj Nara Ranga Shri Tri Venka',
    'wal nagar vedi pande uly hnan umdar yanan swamy kar',
  ),
  createGenerator(
    `Álvaro Andrés Begoña Çağla François Gökhan Hélène Inês Işıl João Jürgen
    Łucja Małgorzata Mary-Jane Noémie Óscar Renée Seán Siobhán Søren Tomáš Zoë`,
    '_',
    'Åker Björk D’Al Fern Gonç Groß Jabł Kovač Lind Mc O’Don Öz Rodr Schön Wiśn',
    'ström berg ández alves oński ević türk íguez iewska mann nell gård',
  ),
  createGenerator(
    'Bùi Đặng Đỗ Dương Hồ Hoàng Huỳnh Lê Lý Ngô Nguyễn Phạm Phan Trần Võ',
    '_Thị_ _Văn_ _Minh_ _Ngọc_',
    'Bảo Châu Dũng Đức Giang Hải Hạnh Hiếu Khánh Linh Phúc Quỳnh Thảo Tuấn Yến',
  ),
  createGenerator(
    'Алексей Андрей Артём Борис Вадим Глеб Дмитрий Егор Игорь Никита Пётр Фёдор',
    '_',
    'Бел Волк Гром Ершен Жук Зайц Кузнец Лебед Мороз Орл Сокол Тарас',
    'ов ин енко ский ович',
  ),
  createGenerator(
    'أحمد إبراهيم آمنة بلال جميلة حسن خالد زينب سلمى عائشة عمر فاطمة ليلى مريم يوسف',
    '_',
    `الأحمدي البكري التميمي الحداد الخطيب الزهراني السيد الشامي العتيبي القاسم
    المصري النجار بركات حمدان درويش سليمان شاهين صالح عثمان منصور`,
  ),
  createGenerator(
    'अंजलि अमित आरव कविता गीता दीपक नेहा पूजा प्रिया मोहन राम राहुल रीमा विकास सुनील',
    '_',
    `अग्रवाल कुमार गुप्ता चौधरी जोशी ठाकुर तिवारी त्रिपाठी दुबे पटेल पांडे मिश्रा
    मेहता यादव राठौर वर्मा शर्मा शुक्ला सक्सेना सिंह`,
  ),
  createGenerator(
    'กมล กิตติ ณัฐ ธนา ประภา วิชัย ศิริ สมชาย สุดา อรุณ',
    '_',
    'แก้ว จันทร์ ทอง บุญ วงศ์ ศรี',
    'ดี มณี มา สวัสดิ์ สุข',
  ),
  createGenerator(
    '王 李 张 刘 陈 杨 黄 赵 吴 周 徐 孙',
    '子 小 文 志 思 雨 佳 俊',
    '明 华 伟 芳 涵 轩 杰 婷 宇 欣',
  ),
  createGenerator(
    '김 이 박 최 정 강 조 윤 장 임',
    '민 서 지 하 예 도 수 현',
    '준 연 우 윤 은 호 아 진',
  ),
];

/** Distinct names in seven scripts. */
export function generateSearchNames(
  getRandom: RandomSource,
  nameCount: number,
): string[] {
  const names = new Set<string>();
  while (names.size < nameCount) {
    names.add(pickItem(getRandom, NAME_GENERATORS)(getRandom));
  }
  return [...names];
}
