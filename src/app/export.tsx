export { ExportScreen as default } from "@/gpx/components/ExportScreen";
