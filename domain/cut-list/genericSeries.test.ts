import { getOfficialSeries } from '@/test/officialSeries';

import { calculateCutList } from './calculateCutList';

function listLines(seriesName, height_mm, sections) {
  const width_mm = sections.reduce((sum, section) => sum + section.width_mm, 0);
  const { pieces, panes } = calculateCutList(
    { width_mm, height_mm, sections },
    getOfficialSeries(seriesName),
  );
  return [
    ...pieces.map((piece) => `${piece.qty} x ${piece.length_mm} ${piece.name}`),
    ...panes.map(
      (pane) => `${pane.qty} x ${pane.width_mm} x ${pane.height_mm} pane ${pane.pane_number}`,
    ),
  ];
}

describe('Generic aluminium composite', () => {
  const name = 'Generic aluminium composite';

  it('builds a one-leaf window', () => {
    expect(listLines(name, 1400, [{ kind: 'hinged', width_mm: 800 }])).toEqual([
      '2 x 800 Frame, horizontal',
      '2 x 1400 Frame, vertical',
      '2 x 752 Sash, horizontal',
      '2 x 1352 Sash, vertical',
      '2 x 662 Sash bead, horizontal',
      '2 x 1222 Sash bead, vertical',
      '1 x 652 x 1252 pane 1',
    ]);
  });

  it('builds two hinged leaves under a top light, beside a slider', () => {
    const sections = [
      { kind: 'hinged', leaf_count: 2, width_mm: 1200, top_light_height_mm: 400 },
      { kind: 'sliding', leaf_count: 2, width_mm: 1800 },
    ];
    expect(listLines(name, 1800, sections)).toEqual([
      '2 x 3000 Frame, horizontal',
      '2 x 1800 Frame, vertical',
      '1 x 1748 Mullion',
      '1 x 1158 Transom',
      '2 x 1150 Fixed bead, horizontal',
      '2 x 310 Fixed bead, vertical',
      '4 x 578 Sash, horizontal',
      '4 x 1362 Sash, vertical',
      '1 x 1302 Meeting stile',
      '4 x 488 Sash bead, horizontal',
      '4 x 1232 Sash bead, vertical',
      '2 x 1750 Sliding track',
      '4 x 913 Sliding sash, horizontal',
      '4 x 1756 Sliding sash, vertical',
      '2 x 1756 Interlock',
      '4 x 823 Sliding sash bead, horizontal',
      '4 x 1626 Sliding sash bead, vertical',
      '1 x 1140 x 340 pane 1',
      '2 x 478 x 1262 pane 2',
      '2 x 813 x 1656 pane 3',
    ]);
  });
});

describe('Generic PVC casement', () => {
  const name = 'Generic PVC casement';

  it('adds the weld allowance to the frame and sash only', () => {
    const sections = [
      { kind: 'hinged', width_mm: 600 },
      { kind: 'fixed', width_mm: 900 },
    ];
    expect(listLines(name, 1200, sections)).toEqual([
      '2 x 1506 Frame, horizontal',
      '2 x 1206 Frame, vertical',
      '1 x 1116 Mullion',
      '2 x 834 Fixed bead, horizontal',
      '2 x 1110 Fixed bead, vertical',
      '2 x 556 Sash, horizontal',
      '2 x 1132 Sash, vertical',
      '2 x 434 Sash bead, horizontal',
      '2 x 1010 Sash bead, vertical',
      '1 x 424 x 1000 pane 1',
      '1 x 824 x 1100 pane 2',
    ]);
  });

  it('builds two leaves under a top light', () => {
    const section = { kind: 'hinged', leaf_count: 2, width_mm: 1200, top_light_height_mm: 400 };
    expect(listLines(name, 1600, [section])).toEqual([
      '2 x 1206 Frame, horizontal',
      '2 x 1606 Frame, vertical',
      '1 x 1116 Transom',
      '2 x 1110 Fixed bead, horizontal',
      '2 x 334 Fixed bead, vertical',
      '4 x 565 Sash, horizontal',
      '4 x 1156 Sash, vertical',
      '1 x 1078 Meeting stile',
      '4 x 443 Sash bead, horizontal',
      '4 x 1034 Sash bead, vertical',
      '1 x 1100 x 324 pane 1',
      '2 x 433 x 1024 pane 2',
    ]);
  });
});

describe('Generic door', () => {
  it('builds one leaf', () => {
    expect(listLines('Generic door', 2100, [{ kind: 'hinged', width_mm: 900 }])).toEqual([
      '1 x 900 Frame head',
      '1 x 2100 First jamb',
      '1 x 2100 Second jamb',
      '1 x 810 Threshold',
      '2 x 822 Leaf, horizontal',
      '2 x 2051 Leaf, vertical',
      '2 x 672 Leaf bead, horizontal',
      '2 x 1861 Leaf bead, vertical',
      '1 x 662 x 1891 pane 1',
    ]);
  });

  it('builds two leaves under a top light', () => {
    const section = { kind: 'hinged', leaf_count: 2, width_mm: 1600, top_light_height_mm: 400 };
    expect(listLines('Generic door', 2500, [section])).toEqual([
      '1 x 1600 Frame head',
      '1 x 2500 First jamb',
      '1 x 2500 Second jamb',
      '1 x 1510 Threshold',
      '1 x 1518 Transom',
      '4 x 758 Leaf, horizontal',
      '4 x 2071 Leaf, vertical',
      '1 x 2041 Meeting stile',
      '4 x 608 Leaf bead, horizontal',
      '4 x 1881 Leaf bead, vertical',
      '2 x 1510 Fixed bead, horizontal',
      '2 x 290 Fixed bead, vertical',
      '1 x 1500 x 320 pane 1',
      '2 x 598 x 1911 pane 2',
    ]);
  });
});

describe('Generic louvre shutter', () => {
  const name = 'Generic louvre shutter';

  it('fills one leaf with whole slats', () => {
    expect(listLines(name, 1400, [{ kind: 'hinged', width_mm: 600 }])).toEqual([
      '2 x 600 Frame, horizontal',
      '2 x 1400 Frame, vertical',
      '2 x 550 Leaf, horizontal',
      '2 x 1350 Leaf, vertical',
      '22 x 444 Louvre slat',
    ]);
  });

  it('builds two leaves', () => {
    expect(listLines(name, 1400, [{ kind: 'hinged', leaf_count: 2, width_mm: 1200 }])).toEqual([
      '2 x 1200 Frame, horizontal',
      '2 x 1400 Frame, vertical',
      '4 x 572 Leaf, horizontal',
      '4 x 1350 Leaf, vertical',
      '44 x 466 Louvre slat',
      '1 x 1350 Meeting strip',
    ]);
  });
});

it('builds a Generic roller blind with its fabric', () => {
  expect(listLines('Generic roller blind', 1400, [{ kind: 'fixed', width_mm: 1200 }])).toEqual([
    '1 x 1194 Cassette',
    '1 x 1170 Roller tube',
    '1 x 1165 Bottom bar',
    '1 x 1165 x 1650 pane 1',
  ]);
});
