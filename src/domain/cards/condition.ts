/**
 * Named values of a weather day, a sky event or a fact. A numeric name ends in its unit
 * (`minTempC`); an unknown value is absent.
 */
export type Measurements = Partial<Record<string, number | string>>;

export interface Comparison {
  name: string;
  operator: keyof typeof OPERATORS;
  operand: string;
}

type Operator = (value: number | string, operand: string) => boolean;

const OPERATORS = {
  '==': (value, operand) => String(value) === operand,
  '!=': (value, operand) => String(value) !== operand,
  '<': (value, operand) => Number(value) < Number(operand),
  '<=': (value, operand) => Number(value) <= Number(operand),
  '>': (value, operand) => Number(value) > Number(operand),
  '>=': (value, operand) => Number(value) >= Number(operand),
} satisfies Record<string, Operator>;

const COMPARISON_PATTERN = /^(\w+) (==|!=|<=|>=|<|>) (\S+)$/;

function parseComparison(text: string): Comparison {
  const match = COMPARISON_PATTERN.exec(text);
  if (!match) {
    throw new SyntaxError(`comparison must be "<name> <operator> <operand>", received "${text}"`);
  }
  return { name: match[1], operator: match[2] as Comparison['operator'], operand: match[3] };
}

/** Parses comparisons joined by `and` and `or` into alternatives; `and` has higher precedence. */
export function parseCondition(condition: string): Comparison[][] {
  return condition.split(' or ').map((text) => text.split(' and ').map(parseComparison));
}

/** Evaluates a condition such as `minTempC <= 0 and windKmh < 10`. An absent value never matches. */
export function evaluateCondition(condition: string, measurements: Measurements): boolean {
  return parseCondition(condition).some((comparisons) =>
    comparisons.every(({ name, operator, operand }) => {
      const value = measurements[name];
      return value !== undefined && OPERATORS[operator](value, operand);
    }),
  );
}
