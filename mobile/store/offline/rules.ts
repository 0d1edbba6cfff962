import type { Page } from '@job-scouting/contract/fields';
import type { InfiniteData } from '@reduxjs/toolkit/query';

/** Gives a value as it may be stored. It also reads what an earlier release stored, where a field can be missing. */
export type Rule<Value> = (value: Value) => Value;

export type Rules<Value> = { [Name in keyof Value]: Rule<Value[Name]> };

type Plain = string | number | boolean | null | undefined;

/** Only for plain values: an object needs `fields`, so that what is added to it later does not pass unseen. */
export const keep = <Value extends Plain | Plain[]>(value: Value) => value;

/** For a field that an earlier release did not have. */
export const keepOr =
  <Value extends Plain>(missing: NoInfer<Value>): Rule<Value> =>
  (value = missing) =>
    value;

export const instead =
  <Value>(standIn: NoInfer<Value>): Rule<Value> =>
  () =>
    standIn;

/** Nothing passes without a rule. The compiler asks for one for each required field, since screens rely on those. */
export const fields =
  <Value extends object>(rules: NoInfer<Rules<Value>>): Rule<Value> =>
  (value) => {
    const given = { ...value } as Record<string, unknown>;
    const kept = Object.entries(rules as Record<string, Rule<unknown>>).map(([name, rule]) => [
      name,
      rule(given[name]),
    ]);
    return Object.fromEntries(kept) as Value;
  };

export const orNull =
  <Value>(rule: Rule<Value>) =>
  (value: Value | null | undefined) =>
    value ? rule(value) : null;

export const listOf =
  <Value>(rule: Rule<Value>): Rule<Value[]> =>
  (values = []) =>
    values.map(rule);

export const firstPage =
  <Row>(rule: Rule<Row>): Rule<InfiniteData<Page<Row>, string | null>> =>
  ({ pages }) => ({
    pages: pages.slice(0, 1).map(({ items, nextCursor }) => ({ items: items.map(rule), nextCursor })),
    pageParams: [null],
  });
