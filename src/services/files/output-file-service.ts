import type { FileSystem, OutputFile } from '../../types/adapters';

function getOutputDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Creates the output directory and returns the location for a file called `name`. */
export async function prepareOutputFile(
  fileSystem: FileSystem,
  name: string,
  mimeType: string,
): Promise<OutputFile> {
  const outputDirectory = getOutputDirectory(fileSystem);
  await fileSystem.createDirectory(outputDirectory);
  return { name, path: `${outputDirectory}/${name}`, mimeType };
}

/** Runs at start-up, because another app may read a file long after it is shared. */
export function deleteOutputFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getOutputDirectory(fileSystem));
}
