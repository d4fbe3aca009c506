// Imported first, so that its hooks apply to every file.
import '../support/rules';
import { describeTestFiles } from '../jest/describeTestFiles';

describeTestFiles(__dirname);
