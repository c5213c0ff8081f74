import { parseConditionLines, parseNotes, parseText } from '../text';

describe('parseText', () => {
  test('trims the text and keeps any script or emoji', () => {
    expect(parseText('  José 法院 🙂 ')).toEqual({
      isValid: true,
      value: 'José 法院 🙂',
    });
  });

  test('parses blank text as null', () => {
    expect(parseText(' \n')).toEqual({ isValid: true, value: null });
  });

  test('counts an emoji as one character', () => {
    expect(parseText('🙂'.repeat(200)).isValid).toBe(true);
  });

  test('states the maximum and the actual length', () => {
    expect(parseNotes('a'.repeat(2001))).toEqual({
      error: 'Use 2,000 characters or fewer. This has 2,001.',
      isValid: false,
    });
  });
});

describe('parseConditionLines', () => {
  test('splits a pasted list and drops its markers and blank lines', () => {
    expect(
      parseConditionLines('1. No alcohol\r\n\r\n• Curfew at 10\n- Keep a job'),
    ).toEqual({
      isValid: true,
      value: ['No alcohol', 'Curfew at 10', 'Keep a job'],
    });
  });

  test('keeps a number that is part of the condition', () => {
    expect(parseConditionLines('37.5 hours of service')).toEqual({
      isValid: true,
      value: ['37.5 hours of service'],
    });
  });

  test('names the line that is too long', () => {
    expect(parseConditionLines(`Curfew\n${'a'.repeat(201)}`)).toEqual({
      error: 'Line 2 is too long. Use 200 characters or fewer. This has 201.',
      isValid: false,
    });
  });
});
