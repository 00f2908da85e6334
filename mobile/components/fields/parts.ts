import type { DisplayContext, Field } from '@form-approval/core';
import type { ComponentType } from 'react';

import type { FieldProps } from '@/components/ui/field-frame';
import type { FileInfo } from '@/lib/files/file-info';
import type { Html } from '@/lib/print/html';

import type { Address } from './form-state';

export interface EditorProps {
  field: Field;
  address: Address;
  /** As typed, so of any shape. */
  value: unknown;
  /** The label, the required mark, the help and the error. */
  frame: FieldProps;
  onChange: (value: unknown) => void;
  /** The user has finished with the field, so its error may show. */
  onDone: () => void;
}

/** What turns a record's ids and amounts into words and pictures. */
export interface ValueContext extends DisplayContext {
  files: Record<string, FileInfo>;
  /** The submitted form that is being read, if it is one. */
  recordId?: string;
}

export interface ValueProps {
  field: Field;
  value: unknown;
  context: ValueContext;
}

type Comparand = string | number | boolean | string[];

export interface ComparandProps {
  field: Field;
  /** Whether the condition names several values. */
  multiple: boolean;
  value: unknown;
  frame: FieldProps;
  onChange: (value: Comparand | undefined) => void;
}

/** All that the app knows about one field type, besides the rules in its kind. */
export interface FieldParts {
  Editor: ComponentType<EditorProps>;
  /** The read-only view, for a type that a line of text does not do justice to. */
  Value?: ComponentType<ValueProps>;
  /** Two narrow values fit side by side, and a wide one needs a line to itself. The rest are as wide as their text. */
  width?: 'narrow' | 'wide';
  /** The value on paper, where that is more than its text. */
  print?: (value: unknown, field: Field) => Html;
  /** The Builder's input for the value that a condition names. It needs no open form. */
  Comparand?: ComponentType<ComparandProps>;
  /** What the Builder says under Required. */
  requiredHelp?: string;
}
