import { randomUUID } from 'node:crypto';
import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelAttributeColumnOptions,
} from 'sequelize';

// Models declare column types only; the migrations own constraints and defaults.

/** The base of a model's instance interface: `interface UserRecord extends RecordOf<UserRecord>`. */
export type RecordOf<Instance extends Model> = Model<
  InferAttributes<Instance>,
  InferCreationAttributes<Instance>
>;

export function createIdColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: () => randomUUID() };
}
