import { pickIndex, pickItem, type RandomSource } from './random';

const FIRST_NAMES = `Aarav Aisha Amara Ananya Anil Arjun Ben Camila Chen Chetan
  Chloé Daniel Diya Elena Emeka Emma Farhan Fatima Grace Hana Hugo Imran Ingrid
  Ishaan Jamal John José Kabir Kavya Kwame Leila Liam Lucía Lukas Mateo Maya
  Meera Michelle Mohammed Nadia Neel Noah Olivia Omar Pooja Priya Rahul Riya
  Rohan Sara Sofia Tara Theo Uma Varun Vera Wen Yash Yusuf Zara Zoe`.split(
  /\s+/,
);

const LAST_NAMES = `Adams Ali Andersson Aziz Banerjee Carter Cherian Cohen Costa
  Das Diallo Dubois Fernandes García Gupta Haddad Hussain Ivanova Iyer Joshi
  Khan Kim Kowalski Kulkarni Lee Mehta Mensah Müller Murphy Nair Nguyễn Novak
  Núñez O’Brien Okafor Patel Pillai Rahman Rao Reddy Rossi Sánchez Sato Shah
  Sharma Silva Singh Tanaka Taylor Walsh Wei Williams Yılmaz Zhang`.split(
  /\s+/,
);

export function generateName(getRandom: RandomSource): string {
  return `${pickItem(getRandom, FIRST_NAMES)} ${pickItem(getRandom, LAST_NAMES)}`;
}

/** Uses every first name before repeating one. */
export function generateNames(
  getRandom: RandomSource,
  nameCount: number,
): string[] {
  const unusedNames: string[] = [];
  return Array.from({ length: nameCount }, () => {
    if (unusedNames.length === 0) {
      unusedNames.push(...FIRST_NAMES);
    }
    const [firstName] = unusedNames.splice(
      pickIndex(getRandom, unusedNames.length),
      1,
    );
    return `${firstName} ${pickItem(getRandom, LAST_NAMES)}`;
  });
}
