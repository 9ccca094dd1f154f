// A holder who has several rows in one list.
import { registrationKey } from '../holders/registrationNumber';
import { groupedBy } from '../groups';
import { headingWords, VAGUE_NUMBER_HEADING } from './headings';
import type { HolderRecord } from './holderRow';
import type { ListContext } from './line';
import { isAlike, likenessKey } from './names';
import { oldestFirst } from './order';
import { LEAVE_OUT, type Topic } from './questions';
import { describeSheetRow } from './sheet';

/** The rows that are one holder. `isNamesake` says that the list has another holder of this name. */
export type HolderRows = Readonly<{ records: readonly HolderRecord[]; isNamesake?: boolean }>;

const ONE_HOLDER = { sum: 'One holder: add the rows up', latest: 'One holder: the latest row counts' };
const SAME_NUMBER: Topic = { text: 'What does it mean when a holder has several rows?', choices: ONE_HOLDER };
const SAME_NAME: Topic = {
  text: 'What does it mean when a name is on several rows?',
  choices: { ...ONE_HOLDER, apart: 'Different holders' },
};
const WITHOUT_NUMBER: Topic = {
  text: 'Is a row without a number yet another holder of this name?',
  advice: 'If it is one of the others, open it under Rows and give it their number.',
  choices: { apart: 'Different holders' },
};
const MOST_SHOWN = 3;

const numberKeyOf = ({ value }: HolderRecord): string => registrationKey(value.registrationNumber ?? '');

function askAbout(topic: Topic, records: readonly HolderRecord[]): string | undefined {
  const more = records.length > MOST_SHOWN ? [`and ${records.length - MOST_SHOWN} more`] : [];
  const describe = (): string =>
    records
      .slice(0, MOST_SHOWN)
      .map(({ line }) => describeSheetRow(line.row))
      .concat(more)
      .join('\n');
  const key = records.map(({ line }) => line.row.number).join();
  const answer = records[0].line.context.questions.ask(topic, { key, describe });
  const latest =
    answer === 'latest' &&
    (records.every(({ value }) => value.date) ? oldestFirst(records) : records)[records.length - 1];
  records.forEach((record) => record.line.follow(latest && record !== latest ? LEAVE_OUT : answer));
  return answer;
}

/** The rows by their number, with each row that has none on its own. A number under two names is refused. */
function byNumber(records: readonly HolderRecord[]): HolderRecord[][] {
  const groups = groupedBy(records, (record) => numberKeyOf(record) || `\n${record.line.row.number}`);
  return [...groups.values()].map((group) =>
    group.length === 1
      ? group
      : group.filter(({ line, value }, index) => {
          if (index === 0 || isAlike(value.name, group[0].value.name)) return true;
          return line.refuse(
            'registrationNumber',
            `Row ${group[0].line.row.number} gives this number to ${group[0].value.name}`,
          );
        }),
  );
}

export function groupHolderRows(
  { list, columnsFor }: ListContext,
  all: readonly HolderRecord[],
): HolderRows[] {
  const numbered = byNumber(all);
  const [column] = columnsFor.registrationNumber ?? [];
  const areNumbersVague = VAGUE_NUMBER_HEADING.test(headingWords(list.heading?.cells[column] ?? ''));
  const isToldApart = ([{ value }]: HolderRecord[]): boolean =>
    !!value.registrationNumber && !areNumbersVague;
  function asHolder(records: HolderRecord[], isNamesake?: boolean): HolderRows {
    if (records.length > 1) askAbout(SAME_NUMBER, records);
    return { records, isNamesake };
  }
  if (numbered.every(isToldApart)) return numbered.map((records) => asHolder(records));

  return [...groupedBy(numbered, ([{ value }]) => likenessKey(value.name)).values()].flatMap((namesakes) => {
    if (namesakes.length === 1 || namesakes.every(isToldApart))
      return namesakes.map((records) => asHolder(records));
    const records = namesakes.flat().sort((a, b) => a.line.row.number - b.line.row.number);
    // Rows with different numbers cannot be one holder, so only "different" is left to confirm.
    const topic = namesakes.filter(isToldApart).length > 1 ? WITHOUT_NUMBER : SAME_NAME;
    return askAbout(topic, records) === 'apart'
      ? namesakes.map((each) => asHolder(each, true))
      : [{ records }];
  });
}
