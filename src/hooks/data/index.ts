export { SKIP, useFirstAnswer, useList, useRead } from './reads';
export { RepositoryContext, useRepository } from './repository';
export { useWrite } from './writes';
