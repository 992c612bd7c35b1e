// A phone saves a file through its share sheet, which takes no text beside the file.
export { saveFile as shareFile } from './files';
