import { getCyclicItem } from './random';

interface NameGroup {
  female: string[];
  male: string[];
  family: string[];
  isFamilyNameFirst?: boolean;
}

function createGroup(female: string, male: string, family: string): NameGroup {
  return { female: female.split(' '), male: male.split(' '), family: family.split(' ') };
}

const LATIN_SCRIPT_GROUPS = [
  createGroup(
    'Amélie Margot Hélène Céline Inès',
    'Étienne Luc Benoît Rémi Gaspard',
    'Laurent Delacroix Moreau Lefèvre Garnier Rousseau Perrin Chevalier Aubert Marchand Noël',
  ),
  createGroup(
    'Layla Samira Nour Yasmin Rania',
    'Farid Omar Karim Tariq Youssef',
    'Haddad Mansour Khalil Nasser Saleh Darwish Barakat Hamdan Aziz Qasim Sabbagh',
  ),
  createGroup(
    'Grace Eleanor Ruth Harriet Joan',
    'Arthur Oliver Martin Callum Graham',
    'Whitfield Bell Ashworth Pritchard Holloway Sutton Fairbairn Marsh Redfern Lloyd Thackeray',
  ),
  createGroup(
    'Ngozi Adaeze Folake Abena Zainab',
    'Chidi Kwame Tunde Emeka Kofi',
    'Okafor Mensah Adeyemi Boateng Nwosu Balogun Owusu Eze Afolabi Asante Obi',
  ),
  createGroup(
    'Ingrid Astrid Freja Maja Solveig',
    'Søren Lars Henrik Björn Mikkel',
    'Lund Ångström Nyström Dahl Sørensen Lindqvist Holm Bergström Kjær Haugen Ek',
  ),
  createGroup(
    'Priya Anjali Meera Kavita Divya',
    'Arjun Rohan Vikram Sanjay Nikhil',
    'Nair Patel Iyer Banerjee Kapoor Reddy Joshi Menon Desai Rao Chatterjee',
  ),
  createGroup(
    'Lucía Carmen Ximena Pilar Rocío',
    'Hugo Mateo Andrés Joaquín Ramón',
    'Núñez Herrera Ibáñez Castillo Vargas Ortega Peña Salazar Fuentes Molina Quiroga',
  ),
  createGroup(
    'Mei Lian Xiuying Hua Yan',
    'Wei Jun Hao Ming Bo',
    'Chen Zhang Liu Huang Zhou Lin Xu Guo Tang Deng Song',
  ),
  createGroup(
    'Siobhán Niamh Aoife Maeve Orla',
    'Declan Ciarán Seán Eoin Fergus',
    "O'Connell Gallagher Byrne Doyle Kavanagh Brennan O'Shea Quinn Fitzgerald Nolan McGrath",
  ),
  createGroup(
    'Zofia Agnieszka Halina Marta Ewa',
    'Łukasz Tomasz Paweł Marek Jerzy',
    'Nowak Wójcik Mazur Krawczyk Zając Król Dudek Sikora Pawlak Baran Wróbel',
  ),
  createGroup(
    'Yuki Keiko Haruka Naoko Emi',
    'Hiroshi Kenji Takumi Daichi Satoshi',
    'Tanaka Mori Ishikawa Fujita Ogawa Hayashi Kondo Ueda Sakamoto Endo Aoki',
  ),
  createGroup(
    'Giulia Chiara Rosa Elena Paola',
    'Marco Enzo Paolo Davide Salvatore',
    'Ferraro Conti Bellini Rinaldi Greco Marino Caruso Vitale Serra Fontana Moretti',
  ),
  createGroup(
    'Elif Zeynep Ayşe Selin Gül',
    'Emre Mehmet Burak Cem Oğuz',
    'Yılmaz Demir Çelik Aydın Şahin Koç Arslan Doğan Kaya Öztürk Polat',
  ),
];

const OTHER_SCRIPT_GROUPS = [
  createGroup('ليلى فاطمة مريم', 'أحمد يوسف إبراهيم', 'الخطيب النجار منصور الحداد سليمان'),
  createGroup(
    'Анна Ольга Наталія',
    'Андрій Дмитро Олег',
    'Шевченко Коваленко Бондар Мельник Ткачук',
  ),
  createGroup('अनीता सुनीता पूजा', 'राहुल अमित सुरेश', 'शर्मा वर्मा गुप्ता यादव मिश्रा'),
  createGroup('נועה תמר רחל', 'דוד יונתן איתן', 'כהן לוי מזרחי פרץ ביטון'),
  { ...createGroup('秀英 丽华 静', '建国 伟 志强', '王 李 张 刘 陈'), isFamilyNameFirst: true },
  { ...createGroup('서연 지우 은정', '민준 도윤 성호', '김 이 박 최 정'), isFamilyNameFirst: true },
];

const ALL_GROUPS = [...LATIN_SCRIPT_GROUPS, ...OTHER_SCRIPT_GROUPS];

/** Cycles through the groups and their names, so that the sample clinic repeats no name. */
export function getName(patientIndex: number, sex: 'F' | 'M', usesAllScripts: boolean): string {
  const groups = usesAllScripts ? ALL_GROUPS : LATIN_SCRIPT_GROUPS;
  const group = getCyclicItem(groups, patientIndex);
  const indexInGroup = Math.floor(patientIndex / groups.length);
  const givenName = getCyclicItem(sex === 'F' ? group.female : group.male, indexInGroup);
  const familyName = getCyclicItem(group.family, indexInGroup);
  return group.isFamilyNameFirst ? familyName + givenName : `${givenName} ${familyName}`;
}
