export const MAX_CLASS_NAME_LENGTH = 80;
export const MAX_CLASS_NOTE_LENGTH = 120;
export const MAX_STUDENT_NAME_LENGTH = 100;
export const MAX_ROLL_NUMBER_LENGTH = 20;
export const MAX_STUDENTS_PER_CLASS = 500;
export const CLASS_FULL_MESSAGE = `Class is full (max ${MAX_STUDENTS_PER_CLASS} students)`;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 2000;
export const MAX_IMPORT_FILE_MEGABYTES = 5;
export const MAX_IMPORT_UNPACKED_MEGABYTES = 30;
export const MAX_BACKUP_FILE_MEGABYTES = 100;
