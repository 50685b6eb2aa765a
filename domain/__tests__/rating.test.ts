import { addStars, ratableRiders } from '../rating';
import { allAboard, apply, NOW, person, started } from './ride-scenes';
import { dropSeat, endRide, markSeat } from '../ride-rules/travelling';

const ratableBy = (id, { ride }) => ratableRiders(ride, id).map((rider) => rider.id);
const end = (state) => apply(state, endRide, [], NOW);

test('riders who were aboard together can rate each other', () => {
  const ended = end(allAboard({ joya: [0, 5], mita: [2, 8] }));

  expect(ratableBy('joya', ended)).toEqual(['host', 'mita']);
  expect(ratableBy('host', ended)).toEqual(['joya', 'mita']);
});

test('joiners whose legs did not overlap cannot', () => {
  expect(ratableBy('joya', end(allAboard({ joya: [0, 5], mita: [5, 10] })))).toEqual(['host']);
});

test('nobody is rated while both are still aboard', () => {
  expect(ratableBy('joya', allAboard({ joya: [0, 5] }))).toEqual([]);
});

test('a no-show neither rates nor is rated', () => {
  const ended = end(apply(started({ joya: [0, 5] }), markSeat, 'joya', 'no_show'));

  expect(ratableBy('joya', ended)).toEqual([]);
  expect(ratableBy('host', ended)).toEqual([]);
});

test('a joiner who may yet be a no-show neither rates nor is rated', () => {
  const moving = apply(started({ joya: [0, 5], mita: [2, 8] }), dropSeat, 'joya', [], NOW);

  expect(ratableBy('joya', moving)).toEqual(['host']);
  expect(ratableBy('mita', moving)).toEqual([]);
});

test('the average comes from the exact sum and count', () => {
  const rated = person('joya', { ratingSum: 9, ratingCount: 2, ratingAvg: 4.5 });

  expect(addStars(rated, 4)).toEqual({ ratingSum: 13, ratingCount: 3, ratingAvg: 13 / 3 });
});
