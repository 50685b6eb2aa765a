import { CONTACT_IDS, contactChanges, contactSchema } from '../contact';
import { nameFormSchema } from '../name';
import { parsePhone } from '../phone';
import { parseOrRefuse } from '../refusal';
import { faceFault, judgeFaces } from '../selfie';
import { digitsOfCode, networkOf } from '../sign-in-code';

describe('what people type', () => {
  test.each([
    '01812-345678',
    '+88 01812345678',
    '8801812345678',
    '008801812345678',
    '০১৮১২৩৪৫৬৭৮',
    '(+880) 1812 345678',
    '\u202A+880 1812‑345678\u202C',
  ])('%s is the same number', (typed) => {
    expect(parsePhone(typed)).toBe('+8801812345678');
  });

  test.each(['0181234567', '027111234', 'call 01812345678'])('%s is no mobile number', (typed) => {
    expect(parsePhone(typed)).toBeNull();
  });

  test.each(['০১২৩৪৫', ' 012 345 ', '012-৩৪৫', '012345 is your Pothmil code.'])(
    '"%s" holds the code 012345',
    (typed) => {
      expect(digitsOfCode(typed)).toBe('012345');
    },
  );

  test('a name becomes one trimmed line', () => {
    expect(parseOrRefuse(nameFormSchema, { name: ' Rumi\n Akter ' })).toEqual({
      name: 'Rumi Akter',
    });
  });

  test.each([' R ', '😀', 'R'.repeat(41)])('the name "%s" is refused', (name) => {
    expect(() => parseOrRefuse(nameFormSchema, { name })).toThrow('name_length');
  });
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8:1:2::7', '2001:db8:1:2'],
  ['2001:db8:1::a:b', '2001:db8:1'],
])('codes asked for from %s count against %s', (address, network) => {
  expect(networkOf(address)).toBe(network);
});

describe('faces', () => {
  test('a failed count is not a photo with no face', () => {
    expect(faceFault(null)).toBeNull();
  });

  test.each([
    ['doubtful', { confidence: 0.6, widthShare: 0.5 }],
    ['distant', { confidence: 0.99, widthShare: 0.05 }],
  ])('one %s face is unclear', (_, face) => {
    expect(judgeFaces([face])).toBe('unclear');
  });
});

describe('contacts', () => {
  const ammu = { id: '1', userId: 'rumi', name: 'Ammu', phone: '+8801711111111', isTrusted: true };
  const apu = { name: 'Apu', phone: '+8801722222222', isTrusted: false };

  test.each([
    ['০১৮১২-৩৪৫৬৭৮', 'contact_own_number'],
    ['01711 111111', 'contact_duplicate'],
    ['027111234', 'phone_invalid'],
  ])('the number %s is refused as %s', (phone, reason) => {
    const schema = contactSchema('+8801812345678', [ammu]);

    expect(() => parseOrRefuse(schema, { ...apu, phone })).toThrow(reason);
  });

  test('a new contact takes the first free id', () => {
    expect(contactChanges('rumi', [ammu], apu)).toEqual([{ ...apu, id: '2', userId: 'rumi' }]);
  });

  test('trusting one contact stops trusting the other', () => {
    expect(contactChanges('rumi', [ammu], { ...apu, isTrusted: true })).toContainEqual({
      ...ammu,
      isTrusted: false,
    });
  });

  test('a repeated add makes no second contact', () => {
    const [added] = contactChanges('rumi', [ammu], apu);

    expect(contactChanges('rumi', [ammu, added], apu)).toEqual([added]);
  });

  test('an edit cannot take the number of another contact', () => {
    const edit = { ...apu, id: '2', phone: ammu.phone };

    expect(() => contactChanges('rumi', [ammu], edit)).toThrow('contact_duplicate');
  });

  test('a sixth is refused', () => {
    const five = CONTACT_IDS.map((id) => ({ ...ammu, id, phone: `+880171111111${id}` }));

    expect(() => contactChanges('rumi', five, apu)).toThrow('contacts_full');
  });
});
