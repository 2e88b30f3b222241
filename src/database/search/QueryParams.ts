import type { SqlValue } from '../../device/SqlDatabase';

/** Collects the values of a statement that is assembled from fragments. */
export class QueryParams {
  readonly values: Record<string, SqlValue> = {};
  private valueCount = 0;

  /** Returns the placeholder of `value`, which the statement must use. */
  bindValue(value: SqlValue): string {
    this.valueCount += 1;
    this.values[`value${this.valueCount}`] = value;
    return `:value${this.valueCount}`;
  }

  /** Returns a subquery over `values`, for the right side of IN. */
  bindList(values: readonly (string | number)[]): string {
    return `(SELECT value FROM json_each(${this.bindValue(JSON.stringify(values))}))`;
  }
}
