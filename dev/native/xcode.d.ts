// The package ships no types. These cover what the checks read.
declare module 'xcode' {
  /** Objects by id. The parser keeps each one's comment beside it, as a string. */
  export type Section<T> = Record<string, T | string>;

  interface Project {
    parseSync(): Project;
    pbxFileReferenceSection(): Section<{ path: string; sourceTree: string }>;
    pbxResourcesBuildPhaseObj(): { files: { comment: string }[] };
    getBuildProperty(
      name: string,
      configuration: string,
      target: string,
    ): string;
  }

  export const project: new (file: string) => Project;
}
