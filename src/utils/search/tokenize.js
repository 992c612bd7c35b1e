export * from '@marmar/domain/tokenize';
