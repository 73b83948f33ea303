import { CSV_HEADERS } from '@/core/formats/csvConventions';
import { importTasks, listNamedLinks } from '@/test/support/importFixtures';
import { formatOutline } from '@/test/support/projectBuilders';

async function readOutline(csv: string) {
  return formatOutline((await importTasks(csv)).project);
}

async function readLinks(csv: string) {
  return listNamedLinks((await importTasks(csv)).project);
}

describe('hierarchy', () => {
  test.each([
    ['WBS codes', 'WBS,Name\n7,P\n7.1,C\n8,Q'],
    ['codes that end in .0', 'WBS,Name\n1.0,P\n1.1,C\n2.0,Q'],
    ['codes with a missing ancestor', 'WBS,Name\n1,P\n1.4.2,C\n2.1,Q'],
    ['dotted IDs', 'ID,Name\n1,P\n1.1,C\n2,Q'],
    ['a level column that overrides WBS', 'WBS,Level,Name\n1,1,P\n2,2,C\n2.1,1,Q'],
    ['indented names', 'Name\nP\n   C\nQ'],
    [
      'a parent listed after its child',
      'Issue key,Issue id,Summary,Parent\nK-2,11,C,10\nK-1,10,P,\nK-3,12,Q,',
    ],
    ['parent names', 'Name,Parent Task\nP,\nQ,\nC,P'],
    ['a skipped parent', 'WBS,Name\n1,P\n1.1,\n1.1.1,C\n2,Q'],
  ])('nests by %s', async (_notation, csv) => {
    expect(await readOutline(csv)).toEqual(['1 P', '1.1 C', '2 Q']);
  });

  test.each(['01. Feb', '01.01.2001', '#REF!'])(
    'reports a WBS code that a spreadsheet converted to %s',
    async (value) => {
      const { warnings } = await importTasks(`WBS;Name\n1;P\n${value};C`);

      expect(warnings).toMatchObject([{ kind: 'invalidValue', field: 'wbs', value }]);
    },
  );

  test('does not report a WBS code in full-width digits', async () => {
    expect((await importTasks('WBS,Name\n１,P\n2,Q')).warnings).toEqual([]);
  });

  test('reports the exported code 1.10 after a spreadsheet saved it as 1.1', async () => {
    const { warnings } = await importTasks(`${CSV_HEADERS.join()}\n1,P\n1.1,A\n1.9,B\n1.1,C`);

    expect(warnings).toMatchObject([{ kind: 'invalidValue', field: 'wbs', taskName: 'C' }]);
  });

  test('cuts a cycle of parent keys and reports it', async () => {
    const result = await importTasks('ID,Name,Parent\n1,A,2\n2,B,1');

    expect(result).toMatchObject({
      taskCount: 2,
      warnings: [{ kind: 'invalidValue', field: 'parent' }],
    });
  });
});

describe('predecessors', () => {
  test.each([
    ['a later ID', 'ID,Name,Predecessors\n5,B,9\n9,A,-'],
    ['a WBS code, as text', 'WBS,Name,Predecessors\n1.1,X,\n1.10,A,\n2,B,1.10'],
    ['a WBS code saved with a decimal comma', 'WBS;Name;Predecessors\n1,1;A;\n1,2;B;1.1'],
    ['an ID saved as a decimal', 'ID,Name,Predecessors\n7,A,\n8,B,7.0'],
    ['a name', 'Task,Depends On\nA,None\nB,a'],
    ['a first column with an unknown header', 'Jalon,Tache,Dependance\nJ1,A,\nJ2,B,J1'],
    ['a row number from 1', 'Name,Predecessors\nA,0\nB,1'],
    ['a row number from 0', 'Name,Predecessors\nA,\nB,0'],
    ['a row number beside a WBS column', 'WBS,Name,Predecessors\n1,P,\n1.1,A,\n1.2,B,2'],
    ['a row number where 0 means none', 'Name,Predecessors\nX,0\nA,0\nB,2'],
  ])('resolves %s', async (_reference, csv) => {
    expect(await readLinks(csv)).toEqual([['A', 'B', 0]]);
  });

  test("reads each of Jira's repeated link columns", async () => {
    const headers = 'Issue key,Summary,Inward issue link (Blocks),Inward issue link (Blocks)';

    expect(await readLinks(`${headers}\nK-1,A,,\nK-2,B,,\nK-3,C,K-1,K-2`)).toEqual([
      ['A', 'C', 0],
      ['B', 'C', 0],
    ]);
  });

  test.each([
    ['points nowhere', 'ID,Name,Predecessors\n1,A,\n2,B,9', 'unknownPredecessor', 0],
    ['points to a skipped row', 'ID,Name,Predecessors\n1,A,\n2,B,3\n3,,', 'unknownPredecessor', 0],
    ['closes a loop', 'ID,Name,Predecessors\n1,A,2\n2,B,1', 'loopingLink', 1],
    ['points to the parent', 'WBS,Name,Predecessors\n1,A,\n1.1,B,1', 'loopingLink', 0],
  ])('drops and reports a link that %s', async (_fault, csv, kind, linkCount) => {
    expect(await importTasks(csv)).toMatchObject({ taskCount: 2, linkCount, warnings: [{ kind }] });
  });
});
