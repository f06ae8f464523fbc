// expo-sqlite's native module on better-sqlite3, after its Kotlin and Swift sources.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Database from 'better-sqlite3';
import { Platform } from 'react-native';

import { phone } from './fileSystem';

export const native = { calls: [], statements: new Set() };

/** Android binds a whole number as INTEGER. iOS binds every number as REAL, as better-sqlite3 does. */
const bind = (value) => (Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value);

class NativeDatabase {
  constructor(path) {
    this.connection = new Database(path);
  }
  async initAsync() {}
  async execAsync(sql) {
    this.connection.exec(sql);
  }
  async prepareAsync(statement, sql) {
    native.calls.push('prepare');
    statement.prepared = this.connection.prepare(sql);
    native.statements.add(statement);
  }
  async closeAsync() {
    this.connection.close();
  }
}

class NativeStatement {
  /** Stays open until it is read to the end, and meanwhile better-sqlite3 refuses every write. */
  cursor = null;
  failure = null;

  enter(call) {
    native.calls.push(call);
    if (!native.statements.has(this)) throw new Error('Access to closed resource');
  }
  step(work) {
    try {
      this.failure = null;
      return work();
    } catch (error) {
      this.failure = error;
      throw new Error(error.message);
    }
  }
  /** Resets, binds and takes one step. */
  async runAsync(_database, params) {
    this.enter('run');
    this.cursor?.return();
    const values = Object.values(params).map(bind);
    return this.step(() => {
      if (!this.prepared.reader) return { ...this.prepared.run(values), firstRowValues: [] };
      this.cursor = this.prepared.raw().iterate(values);
      return { firstRowValues: this.cursor.next().value ?? [] };
    });
  }
  async getAllAsync() {
    this.enter('getAll');
    return this.step(() => [...this.cursor]);
  }
  async getColumnNamesAsync() {
    this.enter('getColumnNames');
    return this.prepared.columns().map((column) => column.name);
  }
  async finalizeAsync() {
    this.enter('finalize');
    this.cursor?.return();
    native.statements.delete(this);
    if (this.failure) throw new Error('Error finalizing statement');
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: join(phone.documents, 'SQLite'),
  ensureDatabasePathExistsAsync: async (path) => mkdirSync(dirname(path), { recursive: true }),
};
