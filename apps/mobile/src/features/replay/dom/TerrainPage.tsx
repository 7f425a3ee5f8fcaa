'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, type ReactNode, type Ref } from 'react';

import type { TerrainViewHandle, TerrainViewProps } from '../../../services/terrainView';
import { TerrainScene } from './terrainScene';

const SKY_COLOR = '#b9d8f3';

// Expo types every method of a handle as taking any JSON. TerrainViewHandle's arguments are JSON.
type DomHandle = TerrainViewHandle & DOMImperativeFactory;

/** The 3D view. On a phone it runs in a web view, because MapLibre Native has no terrain. */
export default function TerrainPage(props: TerrainViewProps & { dom?: DOMProps }): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const sceneRef = useRef<TerrainScene>(undefined);

  const handle: TerrainViewHandle = {
    setFlights: (flights) => sceneRef.current?.setFlights(flights),
    setPlayback: (playback) => sceneRef.current?.setPlayback(playback),
  };
  useDOMImperativeHandle(props.ref as Ref<DomHandle>, () => handle as DomHandle, []);

  const startScene = useEffectEvent((container: HTMLElement) => {
    try {
      sceneRef.current = new TerrainScene(container, props);
      props.onReady();
    } catch (error) {
      console.error(error);
      props.onRendererError();
    }
  });
  useEffect(() => {
    if (containerRef.current) {
      startScene(containerRef.current);
    }
    return () => sceneRef.current?.destroy();
  }, []);
  useEffect(() => sceneRef.current?.setProps(props));

  return (
    <div
      ref={containerRef}
      style={{ position: 'absolute', inset: 0, backgroundColor: SKY_COLOR }}
    />
  );
}
