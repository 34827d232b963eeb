// A push that the relay has sent now stays until the app confirms it.
export const up = (db) => db.schema.alterTable('pushes').addColumn('relayedAt', 'text').execute();
