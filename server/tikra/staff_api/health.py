from fastapi import APIRouter
from sqlmodel import literal, select

from tikra.staff_api.schemas import HealthResponse
from tikra.web.dependencies import DatabaseSession

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live")
async def check_liveness() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("/ready")
async def check_readiness(session: DatabaseSession) -> HealthResponse:
    await session.exec(select(literal(1)))
    return HealthResponse(status="ok")
