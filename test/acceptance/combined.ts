import { describeTestFiles } from '../jest/describeTestFiles';

describeTestFiles(__dirname);
