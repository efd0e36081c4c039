import { getLowerBound } from './lowerBound';
import { countDemands } from './packing';

function getBound(sizes, offcutCapacities = []) {
  return getLowerBound({ capacity: 100, offcutCapacities, demands: countDemands(sizes) });
}

it('counts the space that large items leave unusable', () => {
  expect(getBound([70, 70, 35, 35, 35])).toBe(4);
});

it('counts the items that fit only two to a bin', () => {
  expect(getBound([34, 34, 34, 34, 34])).toBe(3);
});

it('deducts the offcuts from the total size', () => {
  expect(getBound([30, 30, 30, 30], [40])).toBe(1);
});

it('ignores an offcut that no item fits', () => {
  expect(getBound([30, 30, 30, 30], [29])).toBe(2);
});
